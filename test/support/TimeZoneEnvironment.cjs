const TestEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Sets the device time zone. A test cannot, because Jest gives it a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    constructor(config, context) {
        process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
        super(config, context);
    }
};
