import { StyleSheet } from 'react-native';

import AppIcon from './AppIcon.js';
import TouchTarget from './TouchTarget.js';

export default function IconAction({ icon, label, ...props }) {
    return (
        <TouchTarget aria-label={label} style={styles.button} {...props}>
            <AppIcon name={icon} size={25} color="primary" />
        </TouchTarget>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
