import { darkTheme, lightTheme } from "./themes";

// The formulas are those of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio({ foreground, background }) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs(colors) {
  const tones = Object.values(colors.tones);
  const foregrounds = [colors.text, colors.textMuted, ...tones.map(tone => tone.foreground)];
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];
  return [
    ...tones,
    ...tones.map(({ background }) => ({ foreground: colors.text, background })),
    ...surfaces.flatMap(background => foregrounds.map(foreground => ({ foreground, background }))),
    { foreground: colors.onPrimary, background: colors.primary },
    { foreground: colors.primary, background: colors.surface },
  ];
}

it.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("the %s theme has no text contrast below 4.5", (_name, { colors }) => {
  expect(listTextColorPairs(colors).filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
});
