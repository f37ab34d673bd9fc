import { StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

export default function IconLabel({ icon, text, color = 'onSurfaceVariant', style }) {
    return (
        <View style={[styles.container, style]}>
            {icon && <AppIcon name={icon} size={15} color={color} />}
            <AppText variant="label" color={color} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
    text: { flexShrink: 1 },
});
