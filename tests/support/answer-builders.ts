import { getItemScaleKeys } from "@/lib/domain/scoring";

export function listScaleItems(definition, scaleKey) {
  return definition.items.filter((item) => getItemScaleKeys(item).includes(scaleKey));
}

export function isReversed(item) {
  return item.keys[0].weight === -1;
}

export function mapItemsToAnswers(definition, getValue) {
  return Object.fromEntries(definition.items.map((item) => [item.id, getValue(item)]));
}

/** The option values of `item`, from the weakest to the strongest answer for `scaleKey`. */
export function listKeyedValues(item, scaleKey) {
  const values = item.options.map(({ value }) => value);
  const isOptionAKeyed = item.keys.some(({ optionMap }) => optionMap?.[1] === scaleKey);
  return isReversed(item) || isOptionAKeyed ? values.reverse() : values;
}

/** Answers every Likert item with `value`, and every other item with its first option. */
export function buildUniformAnswers(definition, value) {
  return mapItemsToAnswers(definition, (item) =>
    item.type === "likert5" ? value : item.options[0].value,
  );
}

/** Likert answers whose sum per scale, after reversal, equals the scale's entry in `rawSums`. */
export function buildRawSumAnswers(definition, rawSums) {
  const answers = {};
  for (const [scaleKey, rawSum] of Object.entries(rawSums)) {
    const items = listScaleItems(definition, scaleKey);
    items.forEach((item, index) => {
      const remainderShare = index < rawSum % items.length ? 1 : 0;
      const contribution = Math.floor(rawSum / items.length) + remainderShare;
      answers[item.id] = isReversed(item) ? 6 - contribution : contribution;
    });
  }
  return answers;
}

/** A/B answers that give each scale its entry in `voteCounts`. Other items get option A. */
export function buildVoteAnswers(definition, voteCounts) {
  const answers = mapItemsToAnswers(definition, () => 1);
  for (const [scaleKey, voteCount] of Object.entries(voteCounts)) {
    listScaleItems(definition, scaleKey).forEach((item, index) => {
      const [opposingValue, keyedValue] = listKeyedValues(item, scaleKey);
      answers[item.id] = index < voteCount ? keyedValue : opposingValue;
    });
  }
  return answers;
}
