import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import ActionButton from './ActionButton.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

/** A warning that VoiceOver announces when it appears. `action` is `{ label, onPress }`. */
export default function Banner({ icon = 'alert-circle-outline', text, action, style }) {
    const { colors } = useTheme();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
    }, [text]);

    return (
        <View style={[styles.banner, { backgroundColor: colors.warningContainer }, style]}>
            <View style={styles.message}>
                <AppIcon name={icon} size={20} color="warning" />
                <AppText role="alert" variant="strong" color="warning" style={styles.text}>
                    {text}
                </AppText>
            </View>
            {action && <ActionButton variant="plain" style={styles.action} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: 20 },
    message: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
    text: { flex: 1, fontSize: 15 },
    action: { alignSelf: 'flex-end', marginTop: -12 },
});
