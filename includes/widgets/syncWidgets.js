import { getPinName } from '../stops/catalogue.js';
import { useCacheStore } from '../stores/cacheStore.js';
import { getCurrentTranslator } from '../stores/deviceStore.js';
import { useUserStore } from '../stores/userStore.js';
import { createTaskQueue } from '../tasks.js';
import { buildTimeline } from './timeline.js';

// The editor's option for "the stop chosen in Widget Setup". app.json declares it as the default.
const DEFAULT_OPTION_VALUE = 'default';

const enqueueWidgetTask = createTaskQueue();
// By `widgets` service: the inputs of the timeline that it last received.
const writtenInputs = new WeakMap();

function listInputs({ pins, widgetConfigs, settings }, { boards, timetables }, translate) {
    const cacheEntries = pins.flatMap(({ stopId }) => [boards[stopId], timetables[stopId]]);
    return [pins, widgetConfigs, settings.timeMode, translate, ...cacheEntries];
}

/** Writes the widget timeline and the editor's stop list, unless their inputs are unchanged. */
export function syncWidgets({ widgets }) {
    return enqueueWidgetTask(async () => {
        const userData = useUserStore.getState();
        const cache = useCacheStore.getState();
        const translate = getCurrentTranslator();
        const inputs = listInputs(userData, cache, translate);
        if (writtenInputs.get(widgets)?.every((input, index) => input === inputs[index])) {
            return;
        }
        const timeline = await buildTimeline(userData, cache, Date.now(), translate);
        try {
            widgets.updateTimeline(timeline);
            widgets.setStopOptions([
                { name: translate('widgets.defaultOption'), value: DEFAULT_OPTION_VALUE },
                ...userData.pins.map((pin) => ({ name: getPinName(pin), value: pin.stopId })),
            ]);
            writtenInputs.set(widgets, inputs);
        } catch (error) {
            console.warn(`Writing the widget timeline failed: ${error.message}`);
        }
    });
}
