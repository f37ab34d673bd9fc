import { FeedError } from './FeedError.js';
import { isRecord } from './fields.js';

export const MAX_BODY_BYTES = 5_000_000;
export const NO_RESULT_CODE = 'SVC_NO_RESULT';

const CODE_BY_VBB_ERROR = new Map([
    ['API_AUTH', 'accessDenied'],
    ['API_QUOTA', 'quotaExceeded'],
    ['API_PARAM', 'badRequest'],
    ['SVC_LOC', 'unknownStop'],
    ['SVC_PARAM', 'expiredTrip'],
]);
const CODE_BY_HTTP_STATUS = new Map([
    [401, 'accessDenied'],
    [403, 'accessDenied'],
    [404, 'wrongBaseUrl'],
    [408, 'network'],
    [429, 'quotaExceeded'],
]);

function parseJsonRecord(text) {
    try {
        const value = JSON.parse(text);
        return isRecord(value) ? value : null;
    } catch {
        return null;
    }
}

export function buildOversizeError() {
    return new FeedError('malformed', `The response body exceeds ${MAX_BODY_BYTES} bytes.`);
}

/** Returns the JSON body of an HTTP response, or throws the FeedError that it represents. */
export function parseResponse(status, text) {
    if (text.length > MAX_BODY_BYTES) {
        throw buildOversizeError();
    }
    const body = parseJsonRecord(text);
    if (CODE_BY_VBB_ERROR.has(body?.errorCode)) {
        const message = `VBB returned ${body.errorCode}.`;
        throw new FeedError(CODE_BY_VBB_ERROR.get(body.errorCode), message);
    }
    // VBB answers a request without an access ID in XML, whatever the `format` parameter.
    if (body === null && text.includes('errorCode="API_PARAM"') && text.includes('accessId')) {
        throw new FeedError('accessDenied', 'The request had no access ID.');
    }
    if (status >= 400) {
        const code = CODE_BY_HTTP_STATUS.get(status) ?? (status >= 500 ? 'network' : 'badRequest');
        throw new FeedError(code, `The server returned HTTP ${status}.`);
    }
    if (body === null) {
        throw new FeedError('malformed', 'The response body is not a JSON object.');
    }
    if (body.errorCode !== undefined && body.errorCode !== NO_RESULT_CODE) {
        throw new FeedError('network', `VBB returned an unlisted errorCode (HTTP ${status}).`);
    }
    return body;
}
