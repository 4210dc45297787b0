import { applyAlpha, THEME_COLORS } from "./colors";

function parseChannels(hexColor) {
  const [red, green, blue, alpha = 255] = Buffer.from(hexColor.slice(1), "hex");
  return { channels: [red, green, blue], alpha: alpha / 255 };
}

/** The WCAG relative luminance of `layers`, composited from the first (opaque) to the last. */
function computeLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduce(
      (base, { channels, alpha }) =>
        channels.map((value, index) => value * alpha + base[index] * (1 - alpha)),
      [0, 0, 0],
    )
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(color, backgroundLayers) {
  const luminances = [computeLuminance([color]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(colors, backgrounds, minContrast) {
  return colors.flatMap((color) =>
    backgrounds
      .filter((layers) => computeContrast(color, layers) < minContrast)
      .map((layers) => `${color} on ${layers.join(" + ")}`),
  );
}

test("applyAlpha appends the alpha as two hex digits", () => {
  expect(applyAlpha("#102030", 0.04)).toBe("#1020300a");
});

test("black on white has a contrast of 21", () => {
  expect(computeContrast("#000000", ["#FFFFFF"])).toBeCloseTo(21);
});

describe.each(Object.values(THEME_COLORS))("the $scheme theme", (theme) => {
  const hues = Object.values(theme.hues);
  const surfaces = [[theme.background], [theme.surface], [theme.surfaceRaised]];
  const neutralTextColors = [theme.textPrimary, theme.textSecondary];
  const accentTextColors = [theme.destructive, ...hues.map((hue) => hue.text)];

  test("has a text contrast of 4.5 on every surface", () => {
    expect(
      findLowContrastPairs([...neutralTextColors, ...accentTextColors], surfaces, 4.5),
    ).toEqual([]);
  });

  test.each(Object.entries(theme.hues))("has a text contrast of 4.5 on the %s tint", (_, hue) => {
    const tintedSurfaces = [
      [theme.background, hue.tint],
      [theme.surface, hue.tint],
    ];

    expect(findLowContrastPairs([...neutralTextColors, hue.text], tintedSurfaces, 4.5)).toEqual([]);
  });

  test("has a text contrast of 4.5 on every filled button", () => {
    const fills = accentTextColors.map((color) => [color]);

    expect(findLowContrastPairs([theme.textInverse], fills, 4.5)).toEqual([]);
  });

  test("has a contrast of 3 for bars and outlines on a card", () => {
    const graphicColors = [theme.outline, ...hues.map((hue) => hue.graphic)];

    expect(findLowContrastPairs(graphicColors, [[theme.surface]], 3)).toEqual([]);
  });
});
