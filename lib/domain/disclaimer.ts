export const DISCLAIMER =
  "A starting point, not a diagnosis. It doesn't replace a talk with a career specialist.";

export const SHORT_DISCLAIMER = "A guide, not a specialist's advice.";

export const ADAPTATION_NOTE = "An adapted introductory version, not an official test.";
