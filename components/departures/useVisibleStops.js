import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePollingStore } from '../../includes/stores/pollingStore.js';

/** Gives `stopIds` polling priority while the calling screen has the focus. */
export function useVisibleStops(stopIds) {
    // A string compares by value, so the effect does not run again for an equal array.
    const stopIdsJson = JSON.stringify(stopIds);
    useFocusEffect(
        useCallback(() => {
            const visibleStopIds = JSON.parse(stopIdsJson);
            usePollingStore.setState({ visibleStopIds });
            return () => {
                // The next screen can gain the focus before this one has lost it.
                if (usePollingStore.getState().visibleStopIds === visibleStopIds) {
                    usePollingStore.setState({ visibleStopIds: [] });
                }
            };
        }, [stopIdsJson]),
    );
}
