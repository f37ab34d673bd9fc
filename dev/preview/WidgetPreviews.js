import { useState } from 'react';
import { useColorScheme } from 'react-native';

import { useNow } from '../../components/hooks/useNow.js';
import { getNextBerlinHour, MINUTE_MS } from '../../includes/time.js';
import { WIDGET_FAMILIES } from '../../includes/widgets/families.js';
import LayoutNode from './LayoutNode.js';
import { findModifier } from './modifierStyles.js';
import { openAppUrl, useSystemStore } from './standIns.js';
import { useLayoutTree } from './useLayoutTree.js';

const TIME_OPTIONS = {
    Now: (nowMs) => nowMs,
    'In 10 minutes, without the app': (nowMs) => nowMs + 10 * MINUTE_MS,
    'In 45 minutes, without the app': (nowMs) => nowMs + 45 * MINUTE_MS,
    'At 08:00, without the app': (nowMs) => getNextBerlinHour(8, nowMs),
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
    const [timeOption, setTimeOption] = useState('Now');
    const timeMs = TIME_OPTIONS[timeOption](useNow());
    const entry = timeline.findLast(({ timestamp }) => timestamp <= timeMs) ?? timeline[0];
    return (
        <section aria-label="Widgets">
            <h2>Widgets (approximation)</h2>
            <select aria-label="Widget time" onChange={({ target }) => setTimeOption(target.value)}>
                {Object.keys(TIME_OPTIONS).map((label) => (
                    <option key={label}>{label}</option>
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
