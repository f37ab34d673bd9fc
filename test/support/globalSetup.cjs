const { buildWidgetRuntime } = require('../../dev/widgetRuntime.js');

module.exports = async () => buildWidgetRuntime();
