import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../includes/theme.js';

export default function ScrollScreen(props) {
    return (
        <ScrollView
            contentInsetAdjustmentBehavior="automatic"
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 32 },
});
