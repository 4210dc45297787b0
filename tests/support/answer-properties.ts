import * as fc from "fast-check";

import { listKeyedValues, mapItemsToAnswers } from "./answer-builders";

const biasArbitrary = fc.integer({ min: -2, max: 2 });

/** Runs `assertion` on `runCount` seeded, complete answer sets of `definition`. */
export function assertForAllAnswers(definition, runCount, assertion) {
  const property = fc.property(createAnswersArbitrary(definition), assertion);
  fc.assert(property, { seed: 1, numRuns: runCount });
}

/**
 * Independent answers average out near 50. An overall bias and a bias per scale, both in Likert
 * steps, shift the answers so that low, high and tied scores are common.
 */
function createAnswersArbitrary(definition) {
  const scaleBiases = Object.fromEntries(definition.scales.map(({ key }) => [key, biasArbitrary]));
  const optionIndexes = mapItemsToAnswers(definition, (item) => fc.nat(item.options.length - 1));

  return fc
    .tuple(biasArbitrary, fc.record(scaleBiases), fc.record(optionIndexes))
    .map(([overallBias, biases, indexes]) =>
      mapItemsToAnswers(definition, (item) => {
        const scaleKey = item.keys[0].scale;
        const values = listKeyedValues(item, scaleKey);
        const offset = Math.round(((overallBias + biases[scaleKey]) * values.length) / 5);
        return values[Math.min(Math.max(indexes[item.id] + offset, 0), values.length - 1)];
      }),
    );
}
