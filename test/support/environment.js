const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test sees only a copy of `process.env`, so it cannot change the time zone by itself. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
