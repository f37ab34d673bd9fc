import { StyleSheet, View } from 'react-native';

export default function WrappingRow({ style, ...props }) {
    return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 3 },
});
