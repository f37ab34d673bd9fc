import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Card from './Card.js';

/** A card with a heading above it. */
export default function Section({ title, children }) {
    return (
        <View>
            <AppText role="heading" variant="label" color="primary" style={styles.title}>
                {title}
            </AppText>
            <Card>{children}</Card>
        </View>
    );
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 6, fontSize: 14 },
});
