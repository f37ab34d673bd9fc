import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether Dynamic Type is at an accessibility size, where rows stack their parts. */
export function useIsLargeText() {
    return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
