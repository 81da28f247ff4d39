const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone`: a test's `process.env` is a copy, so only the environment can set `TZ`. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('Europe/London');
  }
};
