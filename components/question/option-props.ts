import type { HueName } from "@/lib/domain/identifiers";

/** The props that every layout of an answer option takes. */
export type OptionProps = { label: string; hue: HueName; isSelected: boolean; onPress: () => void };
