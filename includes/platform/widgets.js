import DeparturesWidget from '../../widgets/DeparturesWidget.js';

let writtenOptionsJson = null;

export const widgets = {
    updateTimeline(entries) {
        DeparturesWidget.updateTimeline(
            entries.map(({ timestamp, props }) => ({ date: new Date(timestamp), props })),
        );
    },

    /** Fills the system editor's list. Each of `options` is `{ name, value }`. */
    setStopOptions(options) {
        // Each call also reloads the widgets, and iOS limits the number of reloads.
        if (JSON.stringify(options) !== writtenOptionsJson) {
            DeparturesWidget.setConfigurationParameterEnum('stopId', options);
            writtenOptionsJson = JSON.stringify(options);
        }
    },
};
