import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import ActionButton from '../layout/ActionButton.js';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** A button whose action reverses once pressed. It ignores the second tap of a double tap. */
export default function ToggleButton({ onPress, ...props }) {
    const lastPressedAt = useRef(-Infinity);

    function handlePress() {
        if (performance.now() - lastPressedAt.current >= DOUBLE_TAP_INTERVAL_MS) {
            lastPressedAt.current = performance.now();
            onPress();
        }
    }

    return <ActionButton style={styles.button} onPress={handlePress} {...props} />;
}

const styles = StyleSheet.create({
    button: { minHeight: 50 },
});
