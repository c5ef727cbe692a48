import { themes, type Tone } from '../../src/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONES: Tone[] = [
  ...(['primary', 'success', 'warning', 'danger', 'neutral'] as const),
  ...(['blue', 'purple', 'orange', 'pink', 'lime', 'teal', 'indigo'] as const),
];

function parseChannel(color: string, channelIndex: number) {
  const offset = 1 + 2 * channelIndex;
  return parseInt(color.slice(offset, offset + 2) || 'ff', 16) / 255;
}

/** Returns the WCAG relative luminance of `color` composited over the opaque `backdrop`. */
function getLuminance(color: string, backdrop = color) {
  const alpha = parseChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = alpha * parseChannel(color, index) + (1 - alpha) * parseChannel(backdrop, index);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(textColor: string, background: string, backdrop?: string) {
  const ratio = (getLuminance(textColor) + 0.05) / (getLuminance(background, backdrop) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.values(themes))('$colorScheme theme', (theme) => {
  const { colors, getTint, getOpaqueTint, getGradient } = theme;

  describe.each(['background', 'card'] as const)('on the %s', (surface) => {
    test.each(TONES)('%s text is legible on its tint', (tone) => {
      const ratio = getContrastRatio(colors[tone], getTint(tone), colors[surface]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test.each(TONES)('the opaque %s tint matches the translucent one', (tone) => {
      const expected = getLuminance(getTint(tone), colors[surface]);

      expect(getLuminance(getOpaqueTint(tone, surface))).toBeCloseTo(expected);
    });

    test.each(TONES)('neutral text is legible at the start of a %s gradient', (tone) => {
      const ratio = getContrastRatio(colors.neutral, getGradient(tone)[0], colors[surface]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test('secondary text is legible', () => {
      const ratio = getContrastRatio(colors.textSecondary, colors[surface]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });
});
