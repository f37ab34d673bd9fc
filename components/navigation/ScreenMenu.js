import { Pressable, StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../includes/theme.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppIcon from '../layout/AppIcon.js';
import ListRow from '../layout/ListRow.js';

const NAVIGATION_BAR_HEIGHT = 52;
const ITEMS = [
    { routeName: 'Alerts', titleKey: 'alerts.title', icon: 'bell-outline' },
    { routeName: 'WidgetSetup', titleKey: 'widgets.title', icon: 'widgets-outline' },
    { routeName: 'Settings', titleKey: 'settings.title', icon: 'cog-outline' },
];

/** The overflow menu that opens the secondary screens. */
export default function ScreenMenu({ onSelect, onDismiss }) {
    const translate = useTranslator();
    const { colors } = useTheme();
    const top = useSafeAreaInsets().top + NAVIGATION_BAR_HEIGHT;

    return (
        <Portal>
            <View style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onDismiss}>
                <Pressable
                    role="button"
                    aria-label={translate('common.closeMenu')}
                    style={StyleSheet.absoluteFill}
                    onPress={onDismiss}
                />
                <View style={[styles.menu, { top, backgroundColor: colors.surfaceVariant }]}>
                    {ITEMS.map(({ routeName, titleKey, icon }) => (
                        <ListRow
                            key={routeName}
                            title={translate(titleKey)}
                            trailing={<AppIcon name={icon} />}
                            onPress={() => onSelect(routeName)}
                        />
                    ))}
                </View>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    menu: {
        position: 'absolute',
        right: SCREEN_MARGIN,
        width: 280,
        paddingVertical: 6,
        borderRadius: 20,
        boxShadow: '0 8px 28px rgba(0, 0, 0, 0.25)',
    },
});
