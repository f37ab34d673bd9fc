import { ScrollView, StyleSheet } from 'react-native';

import { MODE_STYLES } from '../../includes/modes.js';
import { SCREEN_MARGIN } from '../../includes/theme.js';
import { useTranslator } from '../hooks/useTranslator.js';
import ActionButton from '../layout/ActionButton.js';

/** Chips that narrow a board to `selectedModes`. With none selected, all modes are shown. */
export default function ModeChips({ modes, selectedModes, onChange }) {
    const translate = useTranslator();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.chips}
        >
            {modes.map((mode) => {
                const isSelected = selectedModes.includes(mode);
                const otherModes = selectedModes.filter((selectedMode) => selectedMode !== mode);
                return (
                    <ActionButton
                        key={mode}
                        role="checkbox"
                        aria-checked={isSelected}
                        variant={isSelected ? 'filled' : 'subtle'}
                        icon={isSelected ? 'check' : MODE_STYLES[mode].icon}
                        label={translate(`departures.${mode}`)}
                        onPress={() => onChange(isSelected ? otherModes : [...otherModes, mode])}
                    />
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { marginHorizontal: -SCREEN_MARGIN },
    chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
