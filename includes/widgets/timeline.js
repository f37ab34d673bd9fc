import { STOP_URL_PREFIX, WIDGET_SETUP_URL } from '../links.js';
import { yieldToEventLoop } from '../tasks.js';
import { COUNTDOWN_ENTRY_COUNT, listEntryTimes } from './entryTimes.js';
import { findWidgetPin, WIDGET_FAMILIES } from './families.js';
import { buildStopContents, buildUncachedContent } from './stopContent.js';
import { buildStopSchedule } from './stopSchedule.js';

// In UTF-16 code units of JSON. The margin to 1 MB covers shared props and multi-byte characters.
const MAX_CONTENT_LENGTH = 820_000;

function buildSharedProps(userData, translate) {
    return {
        // Props cannot contain null, so a family without a stop has an empty string.
        stopIdsByFamily: Object.fromEntries(
            Object.entries(WIDGET_FAMILIES).map(([family, widgetKitName]) => [
                widgetKitName,
                findWidgetPin(userData, family)?.stopId ?? '',
            ]),
        ),
        chooseStopText: translate('widgets.chooseStop'),
        clockwiseText: translate('departures.clockwise'),
        anticlockwiseText: translate('departures.anticlockwise'),
        stopUrlPrefix: STOP_URL_PREFIX,
        setupUrl: WIDGET_SETUP_URL,
    };
}

/** Keeps the countdown, and `keptCount` evenly spaced later entries that include the last one. */
function thinEntries(entries, keptCount) {
    const laterEntries = entries.slice(COUNTDOWN_ENTRY_COUNT);
    const keptEntries = Array.from(
        { length: keptCount },
        (_, index) => laterEntries[Math.ceil(((index + 1) * laterEntries.length) / keptCount) - 1],
    );
    return [...entries.slice(0, COUNTDOWN_ENTRY_COUNT), ...keptEntries];
}

function getContentLength(entries) {
    return entries.reduce((total, { contentLength }) => total + contentLength, 0);
}

function limitTimelineSize(entries) {
    let keptEntries = entries;
    let keptCount = entries.length - COUNTDOWN_ENTRY_COUNT;
    while (getContentLength(keptEntries) > MAX_CONTENT_LENGTH && keptCount > 1) {
        keptCount -= 1;
        keptEntries = thinEntries(entries, keptCount);
    }
    return keptEntries;
}

/**
 * Builds the `{ timestamp, props }` entries for widgets/DeparturesWidget.js. Each entry holds every
 * pin, because the app cannot tell which stop a widget shows. Each pin is a task of its own, so
 * that 20 hubs do not block input.
 */
export async function buildTimeline(userData, { boards, timetables }, nowMs, translate) {
    const sources = [];
    for (const pin of userData.pins) {
        await yieldToEventLoop();
        const board = boards[pin.stopId];
        const schedule = board && buildStopSchedule(pin, board, timetables[pin.stopId]);
        sources.push({ pin, board, schedule });
    }
    const changeTimes = sources.flatMap(({ schedule }) => schedule?.changeTimes ?? []);
    const times = listEntryTimes(changeTimes, nowMs);
    const periods = times.map((startMs, index) => ({
        startMs,
        endMs: (times[index + 1] ?? Infinity) - 1,
    }));

    const entries = times.map((timestamp) => ({ timestamp, stops: {}, contentLength: 0 }));
    for (const source of sources) {
        await yieldToEventLoop();
        const contents = source.board
            ? buildStopContents(
                  source,
                  { periods, timeMode: userData.settings.timeMode },
                  translate,
              )
            : periods.map(() => buildUncachedContent(source.pin, translate));
        entries.forEach((entry, index) => {
            entry.stops[source.pin.stopId] = contents[index];
            entry.contentLength +=
                source.pin.stopId.length + JSON.stringify(contents[index]).length;
        });
    }

    const sharedProps = buildSharedProps(userData, translate);
    return limitTimelineSize(entries).map(({ timestamp, stops }) => ({
        timestamp,
        props: { ...sharedProps, stops },
    }));
}
