import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';

import AppText from '../layout/AppText.js';

const FADE_DURATION_MS = 350;
const CLOCK_TIME_LENGTH = 'HH:mm'.length;

/** Returns an opacity that fades in when `value` changes, except under Reduce Motion. */
function useChangeOpacity(value) {
    const [opacity] = useState(() => new Animated.Value(1));
    const previousValue = useRef(value);

    useEffect(() => {
        if (previousValue.current === value) {
            return;
        }
        previousValue.current = value;
        AccessibilityInfo.isReduceMotionEnabled().then((isReduceMotionEnabled) => {
            if (!isReduceMotionEnabled) {
                opacity.setValue(0.2);
                Animated.timing(opacity, {
                    toValue: 1,
                    duration: FADE_DURATION_MS,
                    useNativeDriver: true,
                }).start();
            }
        });
    }, [opacity, value]);

    return opacity;
}

/** The largest text of a row or sheet. `time` is a result of formatMainTime. */
export default function MainTime({ time, isHero, isDimmed, isStruck }) {
    const opacity = useChangeOpacity(time.value);
    const color = isDimmed || isStruck ? 'onSurfaceVariant' : 'onSurface';
    const rowVariant = time.value.length > CLOCK_TIME_LENGTH ? 'title' : 'time';
    return (
        <Animated.View style={[styles.container, { opacity }]}>
            <AppText
                variant={isHero ? 'hero' : rowVariant}
                color={color}
                isStruck={isStruck}
                numberOfLines={1}
                adjustsFontSizeToFit={isHero}
                maxFontSizeMultiplier={isHero ? 1.2 : undefined}
                style={styles.value}
            >
                {time.value}
            </AppText>
            {time.unit !== '' && (
                <AppText variant={isHero ? 'title' : 'label'} color="onSurfaceVariant">
                    {time.unit}
                </AppText>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'baseline', gap: 3, maxWidth: '100%' },
    value: { flexShrink: 1 },
});
