import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SCREEN_MARGIN } from '../../includes/theme.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppIcon from '../layout/AppIcon.js';
import ListRow from '../layout/ListRow.js';

const ITEMS = [
    { routeName: 'Alerts', titleKey: 'alerts.title', icon: 'bell-outline' },
    { routeName: 'WidgetSetup', titleKey: 'widgets.title', icon: 'widgets-outline' },
    { routeName: 'Settings', titleKey: 'settings.title', icon: 'cog-outline' },
];

/** The overflow menu that opens the secondary screens. */
export default function ScreenMenu() {
    const navigation = useNavigation();
    const translate = useTranslator();
    const { colors } = useTheme();
    const closeMenu = () => navigation.setParams({ isMenuOpen: false });

    function openScreen(routeName) {
        closeMenu();
        navigation.navigate(routeName);
    }

    return (
        <View
            style={StyleSheet.absoluteFill}
            accessibilityViewIsModal
            onAccessibilityEscape={closeMenu}
        >
            <Pressable
                role="button"
                aria-label={translate('common.closeMenu')}
                style={StyleSheet.absoluteFill}
                onPress={closeMenu}
            />
            <View style={[styles.menu, { backgroundColor: colors.surfaceVariant }]}>
                {ITEMS.map(({ routeName, titleKey, icon }) => (
                    <ListRow
                        key={routeName}
                        title={translate(titleKey)}
                        trailing={<AppIcon name={icon} />}
                        onPress={() => openScreen(routeName)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    menu: {
        alignSelf: 'flex-end',
        width: 280,
        marginRight: SCREEN_MARGIN,
        paddingVertical: 6,
        borderRadius: 20,
        boxShadow: '0 10px 20px rgba(0, 0, 0, 0.25)',
    },
});
