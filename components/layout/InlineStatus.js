import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import ActionButton from './ActionButton.js';
import AppText from './AppText.js';

/** The loading, empty or error state of a card. `action` is `{ label, onPress }`. */
export default function InlineStatus({ text, isLoading, action }) {
    const { colors } = useTheme();
    return (
        <View style={styles.container}>
            {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
            <AppText color="onSurfaceVariant" style={styles.text}>
                {text}
            </AppText>
            {action && <ActionButton {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: 12, padding: 20 },
    text: { maxWidth: '100%', textAlign: 'center' },
});
