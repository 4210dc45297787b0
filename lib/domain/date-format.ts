import { requireValue } from "./require-value";

// The names are fixed, because the app's text is English and `Intl` output differs between engines.
const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

/** Returns "10 Jan", in the device's time zone. */
export function formatShortDate(timestamp: string): string {
  const date = new Date(timestamp);
  return `${date.getDate()} ${getMonthName(date).slice(0, 3)}`;
}

/** Returns "10 Jan 2027", in the device's time zone. */
export function formatDate(timestamp: string): string {
  return `${formatShortDate(timestamp)} ${new Date(timestamp).getFullYear()}`;
}

/** Omits the year if it equals the year of `referenceDate`. */
export function formatContextualDate(timestamp: string, referenceDate: Date): string {
  const isSameYear = new Date(timestamp).getFullYear() === referenceDate.getFullYear();
  return isSameYear ? formatShortDate(timestamp) : formatDate(timestamp);
}

/** Returns "January 2027", in the device's time zone. */
export function formatMonth(timestamp: string): string {
  const date = new Date(timestamp);
  return `${getMonthName(date)} ${date.getFullYear()}`;
}

function getMonthName(date: Date): string {
  return requireValue(MONTH_NAMES[date.getMonth()], "the month name");
}
