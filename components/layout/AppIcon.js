// The static entry uses the font that the config plugin embeds. The default entry, which Paper's
// Icon, Portal and PaperProvider import, would ship a second copy of 1.3 MB.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is a palette role. */
export default function AppIcon({ name, size = 22, color = 'onSurfaceVariant' }) {
    const { colors } = useTheme();
    return (
        <MaterialDesignIcons
            aria-hidden
            allowFontScaling
            maxFontSizeMultiplier={1.5}
            name={name}
            size={size}
            color={colors[color]}
        />
    );
}
