import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONTS } from '../../includes/theme.js';
import { useLanguage } from '../hooks/useTranslator.js';

// Large styles grow less than body text, as iOS's own do.
const DYNAMIC_TYPE_RAMPS = {
    hero: 'largeTitle',
    headline: 'largeTitle',
    time: 'title1',
    title: 'title2',
};

/** Text in one of the type styles below. `color` is a palette role. */
export default function AppText({
    variant = 'body',
    color = 'onSurface',
    isStruck,
    style,
    ...props
}) {
    const { colors } = useTheme();
    return (
        <Text
            accessibilityLanguage={useLanguage()}
            dynamicTypeRamp={DYNAMIC_TYPE_RAMPS[variant] ?? 'body'}
            style={[
                styles.base,
                styles[variant],
                { color: colors[color] },
                isStruck && styles.struck,
                style,
            ]}
            {...props}
        />
    );
}

const TABULAR = { fontVariant: ['tabular-nums'] };

const styles = StyleSheet.create({
    base: { minWidth: 0 },
    hero: { fontFamily: FONTS.bold, fontSize: 72, letterSpacing: -1.5, ...TABULAR },
    headline: { fontFamily: FONTS.bold, fontSize: 26, letterSpacing: -0.4 },
    time: { fontFamily: FONTS.bold, fontSize: 26, letterSpacing: -0.4, ...TABULAR },
    title: { fontFamily: FONTS.bold, fontSize: 20, letterSpacing: -0.2 },
    strong: { fontFamily: FONTS.semibold, fontSize: 16 },
    body: { fontFamily: FONTS.regular, fontSize: 16 },
    label: { fontFamily: FONTS.semibold, fontSize: 13, ...TABULAR },
    caption: { fontFamily: FONTS.regular, fontSize: 13, ...TABULAR },
    struck: { textDecorationLine: 'line-through' },
});
