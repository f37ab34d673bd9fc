import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CARD_RADIUS } from '../../includes/theme.js';

export default function Card({ style, ...props }) {
    const { colors } = useTheme();
    return <View style={[styles.card, { backgroundColor: colors.card }, style]} {...props} />;
}

const styles = StyleSheet.create({
    card: { paddingVertical: 6, borderRadius: CARD_RADIUS, borderCurve: 'continuous' },
});
