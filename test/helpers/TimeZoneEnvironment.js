const { TestEnvironment } = require("jest-environment-node");

/** Exposes setTimeZone(name) to tests. Their own process.env is a copy, so assigning TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
