import { DAY_MS } from '../time.js';
import { readText } from './fields.js';

/** Returns the time of the newest realtime data, or `fetchedAt` if the body has none. */
export function parseFeedTimestamp(body, fetchedAt) {
    const timestamp = Date.parse(readText(body.planRtTs));
    // A system without realtime data reports the Unix epoch, with any UTC offset.
    return timestamp > DAY_MS ? timestamp : fetchedAt;
}
