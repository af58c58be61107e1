export const DEFAULT_TIME_ZONE = "Europe/Berlin";

/** Thursday 14 January 2027, 09:41 in DEFAULT_TIME_ZONE. */
export const DEFAULT_NOW = "2027-01-14T08:41:00.000Z";

export const INJECTED_FAILURE_MESSAGE = "database or disk is full";
