import { useMemo, useState } from 'react';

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
    const listedSnapshot = useMemo(() => {
        const departure = findDeparture(board?.departures ?? [], reference);
        return departure && buildSnapshot(departure, board);
    }, [board, reference]);
    const [lastSnapshot, setLastSnapshot] = useState(listedSnapshot);
    if (listedSnapshot && listedSnapshot !== lastSnapshot) {
        setLastSnapshot(listedSnapshot);
    }
    return {
        snapshot: listedSnapshot ?? lastSnapshot ?? trackedSnapshot,
        notices: listedSnapshot?.noticeIndexes.map((index) => board.notices[index]) ?? [],
    };
}
