import { create as createHttpClient } from 'axios';

import { FeedError } from './FeedError.js';
import { readText } from './fields.js';
import { buildOversizeError, MAX_BODY_BYTES, parseResponse } from './parseResponse.js';

const PRODUCTION_BASE_URL = 'https://vbb.hafas.cloud/api/fahrinfo/latest';
export const REQUEST_TIMEOUT_MS = 10_000;

/** An axios error holds the request URL and so the access ID. Only its code is passed on. */
function convertAxiosError(error) {
    if (error.message.includes('maxContentLength')) {
        return buildOversizeError();
    }
    const reason =
        error.code === 'ERR_CANCELED' ? `timeout of ${REQUEST_TIMEOUT_MS} ms` : error.code;
    return new FeedError('network', `The request failed: ${reason}.`);
}

/** Returns `requestBody(serviceName, parameters)`, which rejects only with a FeedError. */
export function createClient(options) {
    const baseUrl = readText(options.baseUrl);
    const accessId = readText(options.accessId);
    const httpClient = createHttpClient({
        baseURL: baseUrl ?? PRODUCTION_BASE_URL,
        // Only Node's adapter enforces this limit, so parseResponse checks it too.
        maxContentLength: MAX_BODY_BYTES,
        responseType: 'text',
        validateStatus: null,
        // React Native stores and sends cookies by default. A cookie would be an identifier.
        withCredentials: false,
    });

    return async function requestBody(serviceName, parameters) {
        if (baseUrl === null && accessId === null) {
            throw new FeedError('notConfigured', 'Neither baseUrl nor accessId is set.');
        }
        if (baseUrl !== null && !/^https?:\/\/\S+$/i.test(baseUrl)) {
            throw new FeedError('wrongBaseUrl', 'baseUrl is not an http or https URL.');
        }
        // axios's `timeout` option limits only idle time on iOS. The signal limits the total time.
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
        const response = await httpClient
            .get(serviceName, {
                params: { accessId, ...parameters, format: 'json' },
                signal: controller.signal,
            })
            .catch((error) => Promise.reject(convertAxiosError(error)))
            .finally(() => clearTimeout(timer));
        return parseResponse(response.status, response.data);
    };
}
