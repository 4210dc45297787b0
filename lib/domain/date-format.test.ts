import { formatContextualDate, formatDate, formatMonth } from "./date-format";

// A date-time string without an offset is parsed in the local time zone.
const timestamp = new Date("2027-12-31T23:59").toISOString();

test("formatDate returns the local day, short month and year", () => {
  expect(formatDate(timestamp)).toBe("31 Dec 2027");
});

test("formatMonth returns the local month and year", () => {
  expect(formatMonth(timestamp)).toBe("December 2027");
});

test("formatContextualDate omits the year of the reference date", () => {
  expect(formatContextualDate(timestamp, new Date("2027-01-01T00:00"))).toBe("31 Dec");
});

test("formatContextualDate includes any other year", () => {
  expect(formatContextualDate(timestamp, new Date("2028-01-01T00:00"))).toBe("31 Dec 2027");
});
