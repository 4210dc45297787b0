import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { buildRayFacets, SHADED_FACET_OPACITY, type Ray } from "./geometry";

type ChartRayProps = Ray & { color: string };

export function ChartRay({ color, ...ray }: ChartRayProps): ReactElement {
  const [litFacet, shadedFacet] = buildRayFacets(ray);
  return (
    <>
      <Path d={litFacet} fill={color} />
      <Path d={shadedFacet} fill={color} opacity={SHADED_FACET_OPACITY} />
    </>
  );
}
