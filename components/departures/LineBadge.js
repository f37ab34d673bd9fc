import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { getBadgeStyle } from '../../includes/color.js';
import { FONTS } from '../../includes/theme.js';
import AppText from '../layout/AppText.js';

const HEIGHT = 28;
const MIN_WIDTH = 48;
const WIDTH_PER_CHARACTER = 12;
const FONT_SIZE = 15;

/** `route` has a `shortName`, a `mode` and a `colorHex`, as a departure does. */
export default function LineBadge({ route }) {
    const { fontScale } = useWindowDimensions();
    const { fillColor, textColor, isPill } = getBadgeStyle(route);
    const nameWidth = Math.min(route.shortName.length * WIDTH_PER_CHARACTER, 2 * MIN_WIDTH);
    const size = { width: Math.max(MIN_WIDTH, nameWidth) * fontScale, height: HEIGHT * fontScale };
    return (
        <View style={[styles.badge, size]}>
            <Svg {...size} style={StyleSheet.absoluteFill}>
                <Rect {...size} rx={isPill ? size.height / 2 : 6} fill={fillColor} />
            </Svg>
            <AppText
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.name, { color: textColor, fontSize: FONT_SIZE * fontScale }]}
            >
                {route.shortName}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { justifyContent: 'center' },
    name: { fontFamily: FONTS.bold, textAlign: 'center' },
});
