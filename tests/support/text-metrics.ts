export function splitSentences(text) {
  return text.split(/(?<=[.?!])\s+/);
}

export function splitWords(text) {
  return text.toLowerCase().match(/[a-z0-9']+/g) ?? [];
}

/** The entries of `texts` that repeat an earlier entry, ignoring case and punctuation. */
export function findDuplicateTexts(texts) {
  const normalizedTexts = texts.map((text) => splitWords(text).join(" "));
  return normalizedTexts.filter((text, index) => normalizedTexts.indexOf(text) !== index);
}

/** The Flesch-Kincaid grade of `texts`. A text without end punctuation counts as one sentence. */
export function computeGradeLevel(texts) {
  const sentenceCount = texts.flatMap(splitSentences).length;
  const words = texts.flatMap(splitWords);
  const syllableCount = words.reduce((sum, word) => sum + countSyllables(word), 0);
  return (0.39 * words.length) / sentenceCount + (11.8 * syllableCount) / words.length - 15.59;
}

/** An estimate: the number of vowel groups, without a silent "e", "es" or "ed" at the end. */
function countSyllables(word) {
  const hasVoicedEnding = /([^aeiouyl]le[sd]?|[td]ed|([scgxz]|[cs]h)es)$/.test(word);
  const stem = hasVoicedEnding ? word : word.replace(/e[sd]?$/, "");
  return stem.match(/[aeiouy]+/g)?.length ?? 1;
}
