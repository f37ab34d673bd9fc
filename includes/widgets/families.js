/** The WidgetKit name of each `WidgetConfig.family`. */
export const WIDGET_FAMILIES = {
    small: 'systemSmall',
    medium: 'systemMedium',
    lockRect: 'accessoryRectangular',
    lockInline: 'accessoryInline',
};

/** Returns the pin that Widget Setup assigns to `family`, or undefined. */
export function findWidgetPin({ pins, widgetConfigs }, family) {
    const config = widgetConfigs.find((candidate) => candidate.family === family);
    return pins.find((pin) => pin.id === config?.pinnedStopId);
}

/** Returns the stops that are chosen in Widget Setup. */
export function listWidgetStopIds(userData) {
    return Object.keys(WIDGET_FAMILIES).flatMap(
        (family) => findWidgetPin(userData, family)?.stopId ?? [],
    );
}
