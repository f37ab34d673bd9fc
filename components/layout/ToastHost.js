import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { SCREEN_MARGIN } from '../../includes/theme.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import ActionButton from './ActionButton.js';
import AppText from './AppText.js';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const SCREEN_READER_ACTION_DURATION_MS = 60_000;

/** Shows and announces `text`. The optional `action` is `{ label, onPress }`. */
export async function showToast(text, action) {
    const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
    const actionDurationMs = isScreenReaderEnabled
        ? SCREEN_READER_ACTION_DURATION_MS
        : ACTION_DURATION_MS;
    Toast.show({
        type: 'message',
        text1: text,
        props: { action },
        visibilityTime: action ? actionDurationMs : MESSAGE_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(action ? `${text}. ${action.label}` : text);
}

function ToastMessage({ text, action }) {
    const { colors } = useTheme();
    const isLargeText = useIsLargeText();

    function runAction() {
        Toast.hide();
        action.onPress();
    }

    return (
        <View
            style={[
                styles.toast,
                !isLargeText && styles.row,
                { backgroundColor: colors.inverseSurface },
            ]}
        >
            <AppText color="inverseOnSurface" style={styles.text}>
                {text}
            </AppText>
            {/* Not cancelable: the toast's swipe gesture would take over after a 2-point move. */}
            {action && (
                <ActionButton
                    cancelable={false}
                    variant="inverse"
                    label={action.label}
                    onPress={runAction}
                />
            )}
        </View>
    );
}

const TOAST_TYPES = {
    // The library moves a hidden toast off screen, where VoiceOver could still reach its action.
    message: ({ isVisible, text1, props }) =>
        isVisible && <ToastMessage text={text1} action={props.action} />,
};

export default function ToastHost() {
    const bottomOffset = useSafeAreaInsets().bottom + SCREEN_MARGIN;
    return (
        <Toast config={TOAST_TYPES} type="message" position="bottom" bottomOffset={bottomOffset} />
    );
}

const styles = StyleSheet.create({
    toast: { alignSelf: 'stretch', marginHorizontal: SCREEN_MARGIN, borderRadius: 20 },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    text: { flexShrink: 1, padding: 16 },
});
