import { Icon, useTheme } from 'react-native-paper';

/** A decorative Material Design icon. `color` is a palette role. */
export default function AppIcon({ name, size = 22, color = 'onSurfaceVariant' }) {
    const { colors } = useTheme();
    return <Icon source={name} size={size} color={colors[color]} />;
}
