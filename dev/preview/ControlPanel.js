import { useEffect, useState } from 'react';

import { useBoard } from '../../components/departures/useBoard.js';
import { useNow } from '../../components/hooks/useNow.js';
import { groupItems } from '../../includes/collections.js';
import { getPriorityStopIds, resumeAndRefresh } from '../../includes/departures/refreshStops.js';
import { selectDepartures } from '../../includes/departures/selection.js';
import { usePollingStore } from '../../includes/stores/pollingStore.js';
import { useUserStore } from '../../includes/stores/userStore.js';
import { formatClockTime } from '../../includes/time.js';
import { postToDevServer } from './devServerClient.js';

const ACTION_LABELS = { delay: 'Raise delay', cancel: 'Cancel trip', restore: 'Restore trip' };
const FAILURE_LABELS = {
    none: 'Working',
    server: 'Server error',
    malformed: 'Malformed',
    quota: 'Quota exceeded',
    access: 'Access ID rejected',
};

export default function ControlPanel({ services }) {
    const nowMs = useNow();
    const { sessions, alerts } = useUserStore();
    const { board, filters } = useBoard(usePollingStore((state) => state.visibleStopIds[0]));
    const [selectedTripId, setSelectedTripId] = useState(null);
    const visibleDepartures = board ? selectDepartures(board, { filters, limit: 20 }, nowMs) : [];
    const trips = groupItems(
        [...sessions, ...alerts, ...visibleDepartures],
        (trip) => trip.tripId,
    ).map(([trip]) => trip);
    const tripId = (trips.find((trip) => trip.tripId === selectedTripId) ?? trips[0])?.tripId ?? '';

    // The server keeps its failure mode across a reload, but the select below does not.
    useEffect(() => {
        postToDevServer('/failure', { name: 'none' });
    }, []);

    async function changeFeed(path, input) {
        await postToDevServer(path, input);
        await resumeAndRefresh(services, getPriorityStopIds());
    }

    function changeTrip(action) {
        setSelectedTripId(tripId);
        changeFeed('/trip', { tripId, action });
    }

    return (
        <section aria-label="Simulation">
            <select
                aria-label="Trip"
                value={tripId}
                onChange={({ target }) => setSelectedTripId(target.value)}
            >
                {trips.length === 0 && <option value="">Pin a stop to change its trips</option>}
                {trips.map((trip) => (
                    <option key={trip.tripId} value={trip.tripId}>
                        {formatClockTime(trip.scheduledTime)} {trip.shortName} {trip.headsign}
                    </option>
                ))}
            </select>
            {Object.entries(ACTION_LABELS).map(([action, label]) => (
                <button key={action} disabled={tripId === ''} onClick={() => changeTrip(action)}>
                    {label}
                </button>
            ))}
            <select
                aria-label="Feed"
                onChange={({ target }) => changeFeed('/failure', { name: target.value })}
            >
                {Object.entries(FAILURE_LABELS).map(([name, label]) => (
                    <option key={name} value={name}>
                        Feed: {label}
                    </option>
                ))}
            </select>
        </section>
    );
}
