import type { HueName } from "@/lib/domain/identifiers";

/** The rays of the Sevenways star, clockwise from the top. The app icon is drawn from these too. */
export const MARK_HUES: HueName[] = ["violet", "blue", "cyan", "green", "amber", "orange", "pink"];

export const MARK_INNER_RADIUS = 6;
