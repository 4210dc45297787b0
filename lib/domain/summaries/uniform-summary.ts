export const UNIFORM_SUMMARY =
  "Your answers were all alike, so this result says little about you. Retake the test and weigh each question on its own.";
