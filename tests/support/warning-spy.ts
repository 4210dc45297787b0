/** Replaces `console.warn` with a silent spy for each test in the enclosing scope. */
export function spyOnWarnings() {
  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
  });
  afterEach(() => {
    console.warn.mockRestore();
  });
}
