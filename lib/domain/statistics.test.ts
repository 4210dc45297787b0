import { computeCorrelation } from "./statistics";

test.each([
  [1, "rises with x", [10, 20, 30]],
  [-1, "falls with x", [30, 20, 10]],
  [0, "is constant", [50, 50, 50]],
])("computeCorrelation returns %i when y %s", (expectedCorrelation, _description, yValues) => {
  const samples = yValues.map((y, index) => ({ x: index, y }));

  expect(computeCorrelation(samples)).toBe(expectedCorrelation);
});
