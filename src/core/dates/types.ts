/** A `YYYY-MM-DD` date in the device's calendar. String order is date order. */
export type IsoDate = string;
