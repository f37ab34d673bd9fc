import { memo } from 'react';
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
    const translate = useTranslator();
    const { colors } = useTheme();
    const { deletePin } = usePinActions();
    const handleDelete = () => deletePin(pin);

    // VoiceOver uses the header's accessibility action instead of this covered button.
    const renderDeleteButton = () => (
        <TouchTarget
            aria-hidden
            style={[styles.deleteButton, { backgroundColor: colors.errorContainer }]}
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
            containerStyle={styles.container}
            childrenContainerStyle={styles.card}
        >
            <StopCard pin={pin} onDelete={handleDelete} />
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
    },
});
