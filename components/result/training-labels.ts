import type { TrainingFilter } from "@/lib/domain/occupations";

export const TRAINING_LABELS: Record<TrainingFilter, string> = {
  any: "Any training",
  short: "Under a year",
  vocational: "1–3 years",
  degree: "Degree",
};
