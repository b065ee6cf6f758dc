const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Runs a test file in the zone of its `@time-zone` pragma. A test cannot set `process.env.TZ`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
