import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../includes/theme.js';
import { useLanguage } from '../hooks/useTranslator.js';

/** The base of every control: at least 44 points in size, and dimmed while pressed. */
export default function TouchTarget({ style, ...props }) {
    return (
        <Pressable
            role="button"
            accessibilityLanguage={useLanguage()}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
    pressed: { opacity: 0.6 },
});
