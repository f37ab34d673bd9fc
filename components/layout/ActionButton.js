import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import TouchTarget from './TouchTarget.js';

const VARIANTS = {
    filled: { container: 'primary', content: 'onPrimary' },
    tonal: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
    subtle: { container: 'card', content: 'onSurface' },
    plain: { content: 'primary' },
    inverse: { content: 'inversePrimary' },
};

export default function ActionButton({
    label,
    icon,
    variant = 'tonal',
    maxFontSizeMultiplier,
    style,
    ...props
}) {
    const { container, content } = VARIANTS[variant];
    const backgroundColor = useTheme().colors[container];
    return (
        <TouchTarget
            aria-label={label}
            style={[styles.button, { backgroundColor }, style]}
            {...props}
        >
            {icon && <AppIcon name={icon} size={19} color={content} />}
            <AppText
                variant="strong"
                color={content}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                style={styles.label}
            >
                {label}
            </AppText>
        </TouchTarget>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 7,
        maxWidth: '100%',
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: 26,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
