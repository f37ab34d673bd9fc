import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { findPin } from '../../includes/stores/pinActions.js';
import { useUserStore } from '../../includes/stores/userStore.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import IconAction from '../layout/IconAction.js';
import TouchTarget from '../layout/TouchTarget.js';
import WrappingRow from '../layout/WrappingRow.js';
import ModeLabels from './ModeLabels.js';
import { usePinActions } from './usePinActions.js';

export default function SearchResultRow({ stop }) {
    const navigation = useNavigation();
    const translate = useTranslator();
    const { addPin } = usePinActions();
    const isPinned = useUserStore((state) => Boolean(findPin(state.pins, stop.id)));

    function handlePin() {
        if (addPin(stop) === 'pinned') {
            navigation.goBack();
        }
    }

    return (
        <View style={styles.row}>
            <TouchTarget
                style={styles.stop}
                onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
            >
                <AppText variant="strong">{stop.name}</AppText>
                <WrappingRow>
                    <AppText variant="caption" color="onSurfaceVariant">
                        {stop.municipality}
                    </AppText>
                    <ModeLabels modes={stop.modes} />
                </WrappingRow>
            </TouchTarget>
            <IconAction
                icon={isPinned ? 'pin' : 'pin-outline'}
                label={translate('stops.pinStop', { stop: stop.name })}
                aria-selected={isPinned}
                onPress={handlePin}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
    stop: { flex: 1, gap: 3, paddingVertical: 12 },
});
