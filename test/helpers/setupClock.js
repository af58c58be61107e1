import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from "./constants";

// Set here as well, for the test.each tables that are built before the first test.
setTimeZone(DEFAULT_TIME_ZONE);

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers({ now: Date.parse(DEFAULT_NOW) });
});
