const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Tests see a copy of `process.env`, where assigning `TZ` has no effect.
 * This environment runs outside the sandbox and exposes the real setter.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
