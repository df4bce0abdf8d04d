const { testEnvironment } = require("jest-expo/ios/jest-preset");

/** Adds a global setTimeZone(). A test's own process.env is a copy, so assigning TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends require(testEnvironment) {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
