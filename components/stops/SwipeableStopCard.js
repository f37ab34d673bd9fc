import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';

import { CARD_RADIUS, SCREEN_MARGIN } from '../../includes/theme.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppIcon from '../layout/AppIcon.js';
import AppText from '../layout/AppText.js';
import TouchTarget from '../layout/TouchTarget.js';
import StopCard from './StopCard.js';
import { usePinActions } from './usePinActions.js';

function SwipeableStopCard({ pin }) {
    const navigation = useNavigation();
    const translate = useTranslator();
    const { colors } = useTheme();
    const { deletePin } = usePinActions();
    const [isSwiped, setIsSwiped] = useState(false);
    const handleDelete = () => deletePin(pin);

    function handlePress() {
        // Neither the end of a swipe nor the tap that closes it opens the stop.
        if (!isSwiped) {
            navigation.navigate('StopDetail', { stopId: pin.stopId });
        }
    }

    // VoiceOver uses the header's accessibility action instead of this covered button.
    const renderDeleteButton = () => (
        <TouchTarget
            aria-hidden
            style={[styles.deleteButton, isSwiped && { backgroundColor: colors.errorContainer }]}
            onPress={handleDelete}
        >
            <AppIcon name="trash-can-outline" size={26} color="error" />
            <AppText variant="label" color="error">
                {translate('common.delete')}
            </AppText>
        </TouchTarget>
    );

    return (
        <Swipeable
            renderRightActions={renderDeleteButton}
            overshootRight={false}
            onSwipeableOpenStartDrag={() => setIsSwiped(true)}
            onSwipeableClose={() => setIsSwiped(false)}
            containerStyle={styles.container}
            childrenContainerStyle={styles.card}
        >
            <StopCard pin={pin} onPress={handlePress} onDelete={handleDelete} />
        </Swipeable>
    );
}

export default memo(SwipeableStopCard);

const styles = StyleSheet.create({
    container: { marginBottom: 12 },
    card: { paddingHorizontal: SCREEN_MARGIN },
    deleteButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        minWidth: 96,
        marginRight: SCREEN_MARGIN,
        paddingHorizontal: 12,
        borderRadius: CARD_RADIUS,
        borderCurve: 'continuous',
    },
});
