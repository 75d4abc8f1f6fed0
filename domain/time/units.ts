// Every instant in Kervan is a number of milliseconds since 1970, in UTC.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
