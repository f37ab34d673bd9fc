import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

/** The content of a screen that has nothing to list. `children` are its actions. */
export default function EmptyState({ icon, title, text, children }) {
    const { colors } = useTheme();
    return (
        <View style={styles.container}>
            <View style={[styles.iconFrame, { backgroundColor: colors.secondaryContainer }]}>
                <AppIcon name={icon} size={44} color="primary" />
            </View>
            <AppText role="heading" variant="headline" style={styles.centered}>
                {title}
            </AppText>
            {text && (
                <AppText color="onSurfaceVariant" style={[styles.centered, styles.text]}>
                    {text}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingVertical: 64 },
    iconFrame: { marginBottom: 8, padding: 24, borderRadius: 34 },
    centered: { maxWidth: '100%', textAlign: 'center' },
    text: { marginBottom: 12, lineHeight: 23 },
});
