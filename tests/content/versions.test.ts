import { createHash } from "node:crypto";

import { TEST_DEFINITIONS } from "@/lib/catalog";

/**
 * Fingerprint by test id and version. Stored answers are valid only for the items they were given
 * to, so after a change to items or keys, raise the definition's `version` and add an entry here.
 */
const FINGERPRINTS = {
  intro: { 1: "e2bf73cb046fef6b" },
  riasec: { 1: "15670ea3a13d6b0f" },
  traits: { 1: "66c06f5762381932" },
  interests: { 1: "278901bf7407622b" },
  jung: { 1: "9e2dbecc9fc1b8d6" },
  anchors: { 1: "b4c71a1d8ccfce8e" },
  eq: { 1: "08e9d0ca1e3d8e65" },
};

/** Covers what a person reads and how it is scored. Emoji, facets and result text are excluded. */
function computeFingerprint({ scales, items }) {
  const scaleKeys = scales.map(({ key }) => key);
  const itemContents = items.map(({ id, type, prompt, text, options, keys }) => [
    [id, type, prompt, text],
    options.map(({ label, value }) => [label, value]),
    keys.map(({ scale, weight, optionMap }) => [scale, weight, optionMap]),
  ]);
  const content = JSON.stringify([scaleKeys, itemContents]);
  return createHash("sha256").update(content).digest("hex").slice(0, 16);
}

describe.each(TEST_DEFINITIONS)("$id", (definition) => {
  const fingerprints = FINGERPRINTS[definition.id];

  test("the items and keys match the fingerprint of the current version", () => {
    expect(computeFingerprint(definition)).toBe(fingerprints[definition.version]);
  });

  test("the current version is the highest that has a fingerprint", () => {
    expect(definition.version).toBe(Math.max(...Object.keys(fingerprints).map(Number)));
  });
});
