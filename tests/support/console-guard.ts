const GUARDED_METHODS = ["error", "warn"];

/** Returns the calls of `console[method]` so far, and marks them as expected. */
export function consumeConsoleCalls(method) {
  const { calls } = console[method].mock;
  console[method].mockClear();
  return calls;
}

beforeEach(() => {
  for (const method of GUARDED_METHODS) {
    jest.spyOn(console, method).mockImplementation(() => {});
  }
});

afterEach(() => {
  const unexpectedCalls = GUARDED_METHODS.flatMap(consumeConsoleCalls);
  expect(unexpectedCalls).toEqual([]);
});
