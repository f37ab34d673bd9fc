import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { PALETTE } from '../../includes/theme.js';

// Paper's Babel plugin does not map MD3DarkTheme, so importing it would bundle the whole library.
const LIGHT_THEME = { ...DefaultTheme, colors: PALETTE.light };
const DARK_THEME = { ...DefaultTheme, dark: true, colors: PALETTE.dark };

export default function ThemeProvider({ children }) {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

    useEffect(() => {
        setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return (
        <PaperThemeProvider theme={theme}>
            <StatusBar style="auto" />
            {children}
        </PaperThemeProvider>
    );
}
