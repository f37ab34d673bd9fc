import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText.js';
import AppText from './AppText.js';
import TouchTarget from './TouchTarget.js';

/** A row of a card. It is a control if `onPress` is set. */
export default function ListRow({ title, subtitle, leading, trailing, ...props }) {
    const isLargeText = useIsLargeText();
    const Container = props.onPress ? TouchTarget : View;
    return (
        <Container
            accessible
            aria-label={subtitle ? `${title}, ${subtitle}` : title}
            style={styles.row}
            {...props}
        >
            {!isLargeText && leading}
            <View style={styles.texts}>
                {isLargeText && leading}
                <AppText>{title}</AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" color="onSurfaceVariant">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {trailing}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 11,
    },
    texts: { flex: 1, gap: 2 },
});
