import { type ColorName, palettes } from './theme';

const NEUTRAL_FILLS: ColorName[] = ['background', 'surface', 'surfaceMuted'];

const FILLS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: [
    ...NEUTRAL_FILLS,
    'primaryContainer',
    'wasteContainer',
    'netYieldContainer',
    'errorContainer',
  ],
  textSecondary: [...NEUTRAL_FILLS, 'primaryContainer', 'errorContainer'],
  background: ['text'],
  primary: ['navigation', 'ink'],
  onPrimary: ['primary'],
  onPrimaryContainer: [...NEUTRAL_FILLS, 'primaryContainer'],
  onNetYieldContainer: [...NEUTRAL_FILLS, 'netYieldContainer', 'primaryContainer'],
  onWasteContainer: [...NEUTRAL_FILLS, 'wasteContainer', 'primaryContainer'],
  error: [...NEUTRAL_FILLS, 'errorContainer', 'primaryContainer'],
  onNavigation: ['navigation', 'ink'],
  onInk: ['ink'],
};

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  const linearizeChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearizeChannel(1) + 0.7152 * linearizeChannel(3) + 0.0722 * linearizeChannel(5);
}

function calculateContrast(...colors: [string, string]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const pairs = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
  fills.map((fill) => [text as ColorName, fill] as const)
);

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  const colors = palettes[colorScheme];

  it.each(pairs)('has a contrast of at least 4.5 for %s on %s', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
