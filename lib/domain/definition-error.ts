/** A malformed test definition. `location` names the test and, where it applies, the item or scale. */
export class DefinitionError extends Error {
  constructor(location: string, fieldPath: string, reason: string) {
    super(`Invalid definition in ${location}, field "${fieldPath}": ${reason}`);
  }
}
