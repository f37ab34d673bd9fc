import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TONES } from '../../includes/theme.js';
import IconLabel from './IconLabel.js';

/** A short text on the background of `tone`, a key of TONES. */
export default function Tag({ tone, icon, text, style }) {
    const backgroundColor = useTheme().colors[TONES[tone].container];
    return (
        <IconLabel
            icon={icon}
            text={text}
            color={TONES[tone].text}
            style={[styles.tag, { backgroundColor }, style]}
        />
    );
}

const styles = StyleSheet.create({
    tag: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: 14 },
});
