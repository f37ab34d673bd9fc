/**
 * A failed feed request. `code` is one of:
 *
 * - network: no connection, a timeout or HTTP 5xx
 * - malformed: the body is not the requested document
 * - accessDenied: the access ID is missing or rejected
 * - quotaExceeded: the access ID's request limit is reached
 * - wrongBaseUrl: the base URL is not VBB's API
 * - notConfigured: neither an access ID nor a base URL is set
 * - unknownStop: VBB does not know the stop
 * - expiredTrip: VBB no longer knows the trip ID
 * - badRequest: VBB rejected the request for another reason
 *
 * It has no `cause` and quotes no response text, because both can contain the access ID.
 */
export class FeedError extends Error {
    constructor(code, message) {
        super(message);
        this.name = 'FeedError';
        this.code = code;
    }
}
