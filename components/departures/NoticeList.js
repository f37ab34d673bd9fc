import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import Section from '../layout/Section.js';

export default function NoticeList({ notices }) {
    const translate = useTranslator();
    if (notices.length === 0) {
        return null;
    }
    return (
        <Section title={translate('board.notices')}>
            {notices.map(({ title, text }) => (
                <View key={text || title} style={styles.notice}>
                    {title !== '' && <AppText variant="strong">{title}</AppText>}
                    {text !== '' && <AppText color="onSurfaceVariant">{text}</AppText>}
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    notice: { gap: 4, paddingHorizontal: 16, paddingVertical: 10 },
});
