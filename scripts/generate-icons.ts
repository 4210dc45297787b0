import { chromium } from "@playwright/test";

import {
  buildRayFacets,
  CHART_RADIUS,
  CHART_VIEW_BOX,
  SHADED_FACET_OPACITY,
} from "@/components/charts/geometry";
import { MARK_HUES, MARK_INNER_RADIUS } from "@/components/charts/mark-shape";
import { THEME_COLORS } from "@/lib/theme/colors";

import { getLaunchOptions } from "./browser/chromium";

type IconSpec = {
  path: string;
  size: number;
  /** The star's diameter relative to `size`. */
  starScale: number;
  palette: "light" | "dark" | "monochrome";
  /** If set, the dark background is drawn with this corner radius, in view box units. */
  cornerRadius?: number;
};

/** Android masks an adaptive icon to a circle of at least 66/108 of its size. */
const ADAPTIVE_STAR_SCALE = 0.56;

const ICON_SPECS: IconSpec[] = [
  { path: "assets/images/icon.png", size: 1024, starScale: 0.8, palette: "dark", cornerRadius: 0 },
  {
    path: "assets/images/adaptive-icon.png",
    size: 1024,
    starScale: ADAPTIVE_STAR_SCALE,
    palette: "dark",
  },
  {
    path: "assets/images/monochrome-icon.png",
    size: 1024,
    starScale: ADAPTIVE_STAR_SCALE,
    palette: "monochrome",
  },
  { path: "assets/images/splash-light.png", size: 1024, starScale: 1, palette: "light" },
  { path: "assets/images/splash-dark.png", size: 1024, starScale: 1, palette: "dark" },
  { path: "docs/images/icon.png", size: 224, starScale: 0.8, palette: "dark", cornerRadius: 45 },
];

function buildIconSvg({ starScale, palette, cornerRadius }: IconSpec): string {
  const rays = MARK_HUES.map((hue, index) => {
    const [litFacet, shadedFacet] = buildRayFacets({
      index,
      count: MARK_HUES.length,
      ratio: 1,
      innerRadius: MARK_INNER_RADIUS,
    });
    const color = palette === "monochrome" ? "white" : THEME_COLORS[palette].hues[hue].graphic;
    return `<g fill="${color}">
      <path d="${litFacet}"/><path d="${shadedFacet}" opacity="${SHADED_FACET_OPACITY}"/>
    </g>`;
  });
  return `<svg viewBox="${CHART_VIEW_BOX}" style="position: fixed; inset: 0">
    ${cornerRadius === undefined ? "" : buildBackground(cornerRadius)}
    <g transform="scale(${starScale})">${rays.join("")}</g>
  </svg>`;
}

function buildBackground(cornerRadius: number): string {
  const { background, surfaceRaised } = THEME_COLORS.dark;
  return `<radialGradient id="glow" r="0.7">
      <stop stop-color="${surfaceRaised}"/><stop offset="1" stop-color="${background}"/>
    </radialGradient>
    <rect x="${-CHART_RADIUS}" y="${-CHART_RADIUS}" width="100%" height="100%" rx="${cornerRadius}" fill="url(#glow)"/>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const spec of ICON_SPECS) {
    const page = await browser.newPage({ viewport: { width: spec.size, height: spec.size } });
    await page.setContent(buildIconSvg(spec));
    await page.screenshot({ path: spec.path, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
