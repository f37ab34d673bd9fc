import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { FONTS, PALETTE } from '../../includes/theme.js';

function buildTheme(baseTheme, colors) {
    return {
        ...baseTheme,
        colors: { ...baseTheme.colors, ...colors },
        fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    };
}

const LIGHT_THEME = buildTheme(MD3LightTheme, PALETTE.light);
const DARK_THEME = buildTheme(MD3DarkTheme, PALETTE.dark);

export default function ThemeProvider({ children }) {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

    useEffect(() => {
        setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return (
        <PaperProvider theme={theme}>
            <StatusBar style="auto" />
            {children}
        </PaperProvider>
    );
}
