// A generic approximation of SwiftUI for the node tree of any layout.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { convertModifiers, findModifier } from './modifierStyles.js';

// SF Symbols exist only on Apple's platforms.
const ICONS_BY_SYMBOL = {
    'xmark.circle.fill': 'close-circle',
    'clock.arrow.circlepath': 'history',
    'exclamationmark.triangle.fill': 'alert',
    'hare.fill': 'rabbit',
    calendar: 'calendar-month',
};
const ALIGNMENTS = { leading: 'start', bottomTrailing: 'end' };

function useRemainingMs({ upper }) {
    const [nowMs, setNowMs] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNowMs(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);
    return Math.max(0, upper - nowMs);
}

function TextNode({ node, style, text }) {
    const elementRef = useRef(null);
    const minimumScale = findModifier(node, 'minimumScaleFactor')?.factor ?? 1;
    useLayoutEffect(() => {
        const element = elementRef.current;
        let scale = 1;
        do {
            element.style.fontSize = `${style.fontSize * scale}px`;
            scale -= 0.05;
        } while (element.scrollWidth > element.clientWidth && scale >= minimumScale);
    });
    return (
        <div
            ref={elementRef}
            className="TextView"
            style={{ ...style, textOverflow: minimumScale < 1 ? 'clip' : 'ellipsis' }}
        >
            {text}
        </div>
    );
}

function TimerNode({ node, style }) {
    const duration = new Date(useRemainingMs(node.props.timerInterval)).toISOString().slice(11, 19);
    return <TextNode node={node} style={style} text={duration.replace(/^(00:)?0?/, '')} />;
}

function ProgressNode({ node, style }) {
    const { timerInterval } = node.props;
    const fraction = useRemainingMs(timerInterval) / (timerInterval.upper - timerInterval.lower);
    return (
        <div
            className={findModifier(node, 'progressViewStyle').style}
            style={{ ...style, '--fraction': `${100 * fraction}%` }}
        />
    );
}

export default function LayoutNode({ node }) {
    if (!node) {
        return null;
    }
    const { text, timerInterval, systemName, spacing, alignment, children } = node.props;
    const style = convertModifiers(node);
    switch (node.type) {
        case 'TextView':
            return timerInterval ? (
                <TimerNode node={node} style={style} />
            ) : (
                <TextNode node={node} style={style} text={text} />
            );
        case 'ProgressView':
            return <ProgressNode node={node} style={style} />;
        case 'ImageView':
            return (
                <MaterialDesignIcons
                    name={ICONS_BY_SYMBOL[systemName]}
                    size={style.fontSize * 1.2}
                    color={style.color}
                />
            );
        default:
            return (
                <div
                    className={node.type}
                    style={{
                        ...style,
                        gap: spacing,
                        placeItems: ALIGNMENTS[alignment] ?? 'center',
                    }}
                >
                    {[children].flat().map((child, index) => (
                        <LayoutNode key={index} node={child} />
                    ))}
                </div>
            );
    }
}
