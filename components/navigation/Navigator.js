import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { FONTS } from '../../includes/theme.js';
import AlertsScreen from '../AlertsScreen.js';
import DepartureScreen from '../DepartureScreen.js';
import FilterScreen from '../FilterScreen.js';
import { useForegroundPolling } from '../hooks/useForegroundPolling.js';
import { useTranslator } from '../hooks/useTranslator.js';
import ActionButton from '../layout/ActionButton.js';
import SearchScreen from '../SearchScreen.js';
import SettingsScreen from '../SettingsScreen.js';
import StopDetailScreen from '../StopDetailScreen.js';
import StopsScreen from '../StopsScreen.js';
import WidgetSetupScreen from '../WidgetSetupScreen.js';
import StopsHeaderActions from './StopsHeaderActions.js';
import { useDeepLinks } from './useDeepLinks.js';

const Stack = createNativeStackNavigator();

function buildNavigationTheme({ dark, colors }) {
    return {
        ...DefaultTheme,
        dark,
        colors: {
            ...DefaultTheme.colors,
            primary: colors.primary,
            background: colors.background,
            card: colors.background,
            text: colors.onSurface,
        },
    };
}

const SCREEN_OPTIONS = {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: FONTS.bold, fontSize: 18 },
};

export default function Navigator() {
    const theme = useTheme();
    const translate = useTranslator();
    const navigationRef = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    useForegroundPolling();
    useDeepLinks(navigationRef, isReady);

    const buildOptions = (titleKey) => ({ title: translate(titleKey) });
    const buildSheetOptions = ({ navigation }) => ({
        // On an iPhone this is the same sheet as 'formSheet', in which react-native-screens sizes a
        // ScrollView without subtracting the header, so that its end is off screen.
        presentation: 'modal',
        headerLeft: () => null,
        headerRight: () => (
            <ActionButton
                variant="plain"
                label={translate('common.done')}
                maxFontSizeMultiplier={1.3}
                onPress={navigation.goBack}
            />
        ),
    });

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={buildNavigationTheme(theme)}
            onReady={() => setIsReady(true)}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                <Stack.Screen
                    name="Stops"
                    component={StopsScreen}
                    options={({ navigation, route }) => ({
                        ...buildOptions('stops.title'),
                        headerRight: () => (
                            <StopsHeaderActions navigation={navigation} route={route} />
                        ),
                    })}
                />
                <Stack.Screen
                    name="Search"
                    component={SearchScreen}
                    options={buildOptions('search.title')}
                />
                <Stack.Screen
                    name="StopDetail"
                    component={StopDetailScreen}
                    options={buildOptions('board.title')}
                />
                <Stack.Screen
                    name="Alerts"
                    component={AlertsScreen}
                    options={buildOptions('alerts.title')}
                />
                <Stack.Screen
                    name="WidgetSetup"
                    component={WidgetSetupScreen}
                    options={buildOptions('widgets.title')}
                />
                <Stack.Screen
                    name="Settings"
                    component={SettingsScreen}
                    options={buildOptions('settings.title')}
                />
                <Stack.Group screenOptions={buildSheetOptions}>
                    <Stack.Screen
                        name="Departure"
                        component={DepartureScreen}
                        options={buildOptions('trip.title')}
                    />
                    <Stack.Screen
                        name="Filter"
                        component={FilterScreen}
                        options={buildOptions('board.filter')}
                    />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
