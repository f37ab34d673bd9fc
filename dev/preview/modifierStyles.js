const FONT_WEIGHTS = { medium: 500, semibold: 600, bold: 700 };

function convertShapeStyle({ color, hierarchical }) {
    return hierarchical === 'secondary'
        ? 'color-mix(in srgb, currentColor 65%, transparent)'
        : color;
}

const STYLE_BUILDERS = {
    font: ({ size, weight }) => ({ fontSize: size, fontWeight: FONT_WEIGHTS[weight] }),
    monospacedDigit: () => ({ fontVariantNumeric: 'tabular-nums' }),
    foregroundStyle: ({ style }) => ({ color: convertShapeStyle(style) }),
    tint: ({ tint }) => ({ color: convertShapeStyle(tint) }),
    strikethrough: ({ isActive }) => isActive && { textDecoration: 'line-through' },
    lineLimit: ({ limit }) => ({ whiteSpace: limit === 1 ? 'nowrap' : 'normal' }),
    layoutPriority: ({ priority }) => priority > 0 && { flexShrink: 0 },
    background: ({ style, cornerRadius }) => ({
        background: convertShapeStyle(style),
        borderRadius: cornerRadius ?? 999,
    }),
    padding: ({
        all = 0,
        horizontal = all,
        top = all,
        leading = horizontal,
        trailing = horizontal,
    }) => ({
        padding: `${top}px ${trailing}px ${all}px ${leading}px`,
    }),
    frame: ({ width, height, alignment }) => ({
        width,
        height,
        flexShrink: 0,
        lineHeight: height && `${height}px`,
        textAlign: alignment === 'trailing' ? 'right' : 'center',
    }),
};

/** Approximates the SwiftUI modifiers of `node` as one CSS style. */
export function convertModifiers(node) {
    const styles = (node.props.modifiers ?? []).map((modifier) =>
        STYLE_BUILDERS[modifier.$type]?.(modifier),
    );
    return Object.assign({}, ...styles);
}

export function findModifier(node, type) {
    return node.props.modifiers?.find((modifier) => modifier.$type === type);
}
