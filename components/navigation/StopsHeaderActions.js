import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator.js';
import IconAction from '../layout/IconAction.js';

/** The native header cannot hold the menu, so Stops renders it when `isMenuOpen` is set. */
export default function StopsHeaderActions({ navigation, route }) {
    const translate = useTranslator();
    const isMenuOpen = Boolean(route.params?.isMenuOpen);

    function openSearch() {
        navigation.setParams({ isMenuOpen: false });
        navigation.navigate('Search');
    }

    return (
        <View style={styles.actions}>
            <IconAction icon="plus" label={translate('stops.add')} onPress={openSearch} />
            <IconAction
                icon="dots-horizontal"
                label={translate('common.more')}
                aria-expanded={isMenuOpen}
                onPress={() => navigation.setParams({ isMenuOpen: !isMenuOpen })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', paddingHorizontal: 4 },
});
