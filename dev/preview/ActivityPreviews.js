import { useState } from 'react';

import { useNow } from '../../components/hooks/useNow.js';
import LayoutNode from './LayoutNode.js';
import { liveActivities, openAppUrl, useSystemStore } from './standIns.js';
import { useLayoutTree } from './useLayoutTree.js';

const REGIONS_BY_PRESENTATION = {
    compact: ['compactLeading', 'compactTrailing'],
    minimal: ['minimal'],
    expanded: ['expandedLeading', 'expandedTrailing', 'expandedBottom'],
    banner: ['banner'],
};

function ActivityPreview({ activity, isForcedStale }) {
    const isStale = useNow() >= activity.staleAt || isForcedStale;
    const tree = useLayoutTree('activity', activity.props, { isStale });
    return (
        <>
            {Object.entries(REGIONS_BY_PRESENTATION).map(([presentation, regions]) => (
                <div
                    key={presentation}
                    className={`surface ${presentation}`}
                    onClick={() => openAppUrl(activity.url)}
                >
                    {regions.map((region) => (
                        <div key={region} className={region}>
                            <LayoutNode node={tree?.[region]} />
                        </div>
                    ))}
                </div>
            ))}
            <button onClick={() => liveActivities.endActivity(activity.id)}>
                Dismiss on the Lock Screen
            </button>
        </>
    );
}

export default function ActivityPreviews() {
    const activities = useSystemStore((state) => state.activities);
    const [isForcedStale, setIsForcedStale] = useState(false);
    return (
        <section aria-label="Live Activities">
            <h2>Dynamic Island and Lock Screen (approximation)</h2>
            <label>
                <input
                    type="checkbox"
                    onChange={({ target }) => setIsForcedStale(target.checked)}
                />
                Stale
            </label>
            {activities.length === 0 && <p>Open a departure and follow it.</p>}
            {activities.map((activity) => (
                <ActivityPreview
                    key={activity.id}
                    activity={activity}
                    isForcedStale={isForcedStale}
                />
            ))}
        </section>
    );
}
