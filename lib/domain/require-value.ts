/** Returns `value`, or throws if a lookup that an invariant guarantees returned `undefined`. */
export function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) {
    throw new Error(`Expected ${description} to be defined`);
  }
  return value;
}
