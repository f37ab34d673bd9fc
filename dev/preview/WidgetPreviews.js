import { useState } from 'react';
import { useColorScheme } from 'react-native';

import { useNow } from '../../components/hooks/useNow.js';
import { MINUTE_MS } from '../../includes/time.js';
import { WIDGET_FAMILIES } from '../../includes/widgets/families.js';
import LayoutNode from './LayoutNode.js';
import { findModifier } from './modifierStyles.js';
import { openAppUrl, useSystemStore } from './standIns.js';
import { useLayoutTree } from './useLayoutTree.js';

const OFFSET_LABELS = {
    0: 'Now',
    10: 'After 10 minutes without the app',
    45: 'After 45 minutes without the app',
    720: 'After 12 hours without the app',
};

function WidgetPreview({ widgetFamily, props }) {
    const colorScheme = useColorScheme();
    const widgetRenderingMode = widgetFamily.startsWith('system') ? 'fullColor' : 'vibrant';
    const tree = useLayoutTree('widget', props, { widgetFamily, colorScheme, widgetRenderingMode });
    return (
        tree && (
            <div
                className={`surface ${widgetFamily}`}
                style={{ background: findModifier(tree, 'containerBackground').style.color }}
                onClick={() => openAppUrl(findModifier(tree, 'widgetURL').url)}
            >
                <LayoutNode node={tree} />
            </div>
        )
    );
}

export default function WidgetPreviews() {
    const timeline = useSystemStore((state) => state.timeline);
    const [offsetMin, setOffsetMin] = useState(0);
    const timeMs = useNow() + offsetMin * MINUTE_MS;
    const entry = timeline.findLast(({ timestamp }) => timestamp <= timeMs) ?? timeline[0];
    return (
        <section aria-label="Widgets">
            <h2>Widgets (approximation)</h2>
            <select
                aria-label="Widget time"
                onChange={({ target }) => setOffsetMin(Number(target.value))}
            >
                {Object.entries(OFFSET_LABELS).map(([minutes, label]) => (
                    <option key={minutes} value={minutes}>
                        {label}
                    </option>
                ))}
            </select>
            {Object.values(WIDGET_FAMILIES).map((widgetFamily) => (
                <WidgetPreview
                    key={widgetFamily}
                    widgetFamily={widgetFamily}
                    props={entry?.props}
                />
            ))}
        </section>
    );
}
