import DeparturesWidget from '../../widgets/DeparturesWidget.js';

export const widgets = {
    updateTimeline(entries) {
        DeparturesWidget.updateTimeline(
            entries.map(({ timestamp, props }) => ({ date: new Date(timestamp), props })),
        );
    },

    /** Fills the system editor's list. Each of `options` is `{ name, value }`. */
    setStopOptions(options) {
        DeparturesWidget.setConfigurationParameterEnum('stopId', options);
    },
};
