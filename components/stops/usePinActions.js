import { getPinName } from '../../includes/stops/catalogue.js';
import { insertPin, MAX_PIN_COUNT, pinStop, removePin } from '../../includes/stores/pinActions.js';
import { useServices } from '../hooks/useServices.js';
import { useTranslator } from '../hooks/useTranslator.js';
import { showToast } from '../layout/ToastHost.js';

/** Returns the pin actions together with their toasts. */
export function usePinActions() {
    const { device } = useServices();
    const translate = useTranslator();

    function showResult(result, stopName) {
        showToast(translate(`stops.${result}`, { stop: stopName, limit: MAX_PIN_COUNT }));
    }

    return {
        addPin(stop) {
            const result = pinStop(stop, device.createUuid());
            showResult(result, stop.name);
            return result;
        },

        deletePin(pin) {
            removePin(pin.id);
            showToast(translate('stops.removed', { stop: getPinName(pin) }), {
                label: translate('common.undo'),
                onPress: () => showResult(insertPin(pin), getPinName(pin)),
            });
        },
    };
}
