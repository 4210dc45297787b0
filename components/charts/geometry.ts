/** Polar charts are drawn around the origin, in a square that extends this far in each direction. */
export const CHART_RADIUS = 100;
export const CHART_VIEW_BOX = `${-CHART_RADIUS} ${-CHART_RADIUS} ${2 * CHART_RADIUS} ${2 * CHART_RADIUS}`;

/** One unit inside the view box, so that the stroke of the outer ring is not clipped. */
export const OUTER_RADIUS = CHART_RADIUS - 1;

/** The second facet of a ray is drawn at this opacity, which shades it on any background. */
export const SHADED_FACET_OPACITY = 0.68;

/** The position of a ray's widest point, relative to its length. */
const WIDEST_POINT_RATIO = 0.4;

/** Half of the space between two adjacent full-size rays, relative to the inner radius. */
const RAY_MARGIN_RATIO = 0.3;

type Point = { x: number; y: number };

export type Ray = {
  index: number;
  count: number;
  /** From 0 to 1: the ray's length relative to the full length. */
  ratio: number;
  innerRadius: number;
};

/** `angle` is in radians, clockwise from the top. */
export function getPolarPoint(
  angle: number,
  radius: number,
  origin: Point = { x: 0, y: 0 },
): Point {
  return { x: origin.x + radius * Math.sin(angle), y: origin.y - radius * Math.cos(angle) };
}

export function getRayAngle(index: number, count: number): number {
  return (2 * Math.PI * index) / count;
}

/** The SVG paths of the two triangular facets that form one kite-shaped ray. */
export function buildRayFacets({ index, count, ratio, innerRadius }: Ray): [string, string] {
  const angle = getRayAngle(index, count);
  const fullLength = OUTER_RADIUS - innerRadius;
  const fullHalfWidth =
    (innerRadius + fullLength * WIDEST_POINT_RATIO) * Math.tan(Math.PI / count) -
    innerRadius * RAY_MARGIN_RATIO;
  const base = getPolarPoint(angle, innerRadius);
  const tip = getPolarPoint(angle, fullLength * ratio, base);
  const widestPoint = getPolarPoint(angle, fullLength * ratio * WIDEST_POINT_RATIO, base);

  function buildFacet(angleOffset: number): string {
    const side = getPolarPoint(angle + angleOffset, fullHalfWidth * ratio, widestPoint);
    return `M${formatPoint(base)} L${formatPoint(side)} L${formatPoint(tip)} Z`;
  }
  return [buildFacet(-Math.PI / 2), buildFacet(Math.PI / 2)];
}

/** The SVG path from `startScore` to `endScore` on a half circle that spans the scores 0 to 100. */
export function buildGaugeArc(startScore: number, endScore: number, radius: number): string {
  const start = getPolarPoint(getGaugeAngle(startScore), radius);
  const end = getPolarPoint(getGaugeAngle(endScore), radius);
  return `M${formatPoint(start)} A${radius},${radius} 0 0 1 ${formatPoint(end)}`;
}

function getGaugeAngle(score: number): number {
  return (score / 100 - 0.5) * Math.PI;
}

function formatPoint({ x, y }: Point): string {
  return [x, y].map((coordinate) => Math.round(coordinate * 100) / 100).join(",");
}
