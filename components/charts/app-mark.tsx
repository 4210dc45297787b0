import type { ReactElement } from "react";

import { MARK_HUES, MARK_INNER_RADIUS } from "./mark-shape";
import { PolarChart } from "./polar-chart";

type AppMarkProps = { size: number; fillRatio?: number };

export function AppMark({ size, fillRatio = 1 }: AppMarkProps): ReactElement {
  const rays = MARK_HUES.map((hue) => ({ hue, ratio: fillRatio }));
  return <PolarChart rays={rays} size={size} innerRadius={MARK_INNER_RADIUS} />;
}
