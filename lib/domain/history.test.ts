import { findPreviousResult, groupResultsByMonth, listProfileResults } from "./history";

/** Completed at noon in the local time zone, on the date that is also its id. */
function buildAttempt(date, overrides = {}) {
  const completedAt = new Date(`${date}T12:00`).toISOString();
  return { id: date, profileId: "ana", testId: "jung", testVersion: 2, completedAt, ...overrides };
}

const januaryResult = buildAttempt("2027-01-10");
const februaryResult = buildAttempt("2027-02-10");
const marchResult = buildAttempt("2027-03-10");

describe("listProfileResults", () => {
  test("sorts newest first, whatever the stored order", () => {
    const results = listProfileResults([februaryResult, marchResult, januaryResult], "ana");

    expect(results.map(({ id }) => id)).toEqual(["2027-03-10", "2027-02-10", "2027-01-10"]);
  });

  test("puts the later stored of two simultaneous results first", () => {
    const laterResult = { ...januaryResult, id: "later" };

    expect(listProfileResults([januaryResult, laterResult], "ana")[0].id).toBe("later");
  });

  test("excludes the results of other profiles", () => {
    expect(listProfileResults([januaryResult], "ben")).toEqual([]);
  });
});

test("groupResultsByMonth groups by month and year", () => {
  const results = ["2028-01-31", "2028-01-01", "2027-01-10"].map((date) => buildAttempt(date));

  expect(groupResultsByMonth(results)).toMatchObject([
    { month: "January 2028", data: [{ id: "2028-01-31" }, { id: "2028-01-01" }] },
    { month: "January 2027", data: [{ id: "2027-01-10" }] },
  ]);
});

describe("findPreviousResult", () => {
  const results = [februaryResult, marchResult, januaryResult];

  test("returns the attempt directly before the result", () => {
    expect(findPreviousResult(results, marchResult).id).toBe("2027-02-10");
  });

  test("returns nothing for the first attempt", () => {
    expect(findPreviousResult(results, januaryResult)).toBeUndefined();
  });

  test.each([{ profileId: "ben" }, { testId: "eq" }, { testVersion: 1 }])(
    "skips an attempt with %j",
    (overrides) => {
      const mixedResults = [januaryResult, buildAttempt("2027-02-10", overrides), marchResult];

      expect(findPreviousResult(mixedResults, marchResult).id).toBe("2027-01-10");
    },
  );

  test("does not return a later attempt for a result that is not in the list", () => {
    expect(findPreviousResult([februaryResult, marchResult], januaryResult)).toBeUndefined();
  });
});
