import { useState } from 'react';

import { findDeparture } from '../../includes/departures/identity.js';
import { buildSnapshot } from '../../includes/departures/tracking.js';
import { useUserStore } from '../../includes/stores/userStore.js';

/**
 * Returns the newest known `snapshot` of a departure, or undefined, and its `notices`. After the
 * row has left `board`, the snapshot is the one last displayed or that of an alert or activity.
 */
export function useDepartureSnapshot(reference, board) {
    const trackedSnapshot = useUserStore(({ sessions, alerts }) =>
        findDeparture([...sessions, ...alerts], reference),
    );
    const [last, setLast] = useState({});
    const departure = findDeparture(board?.departures ?? [], last.snapshot ?? reference);
    const snapshot = departure
        ? buildSnapshot(departure, board)
        : (last.snapshot ?? trackedSnapshot);
    if (departure && departure !== last.departure) {
        setLast({ departure, snapshot });
    }
    return {
        snapshot,
        notices: departure?.noticeIndexes.map((index) => board.notices[index]) ?? [],
    };
}
