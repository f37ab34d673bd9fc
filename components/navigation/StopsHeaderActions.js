import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator.js';
import IconAction from '../layout/IconAction.js';
import ScreenMenu from './ScreenMenu.js';

export default function StopsHeaderActions() {
    const navigation = useNavigation();
    const translate = useTranslator();
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    function openScreen(routeName) {
        setIsMenuOpen(false);
        navigation.navigate(routeName);
    }

    return (
        <View style={styles.actions}>
            <IconAction
                icon="plus"
                label={translate('stops.add')}
                onPress={() => openScreen('Search')}
            />
            <IconAction
                icon="dots-horizontal"
                label={translate('common.more')}
                onPress={() => setIsMenuOpen(true)}
            />
            {isMenuOpen && (
                <ScreenMenu onSelect={openScreen} onDismiss={() => setIsMenuOpen(false)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', paddingHorizontal: 4 },
});
