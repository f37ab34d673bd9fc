import { StyleSheet } from 'react-native';

import AppText from './AppText.js';

export default function Paragraph({ children }) {
    return (
        <AppText color="onSurfaceVariant" style={styles.paragraph}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    paragraph: { paddingHorizontal: 16, paddingVertical: 10, fontSize: 15, lineHeight: 21 },
});
