import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Belt } from '../../api/generated';
import { beltColors, createThemedStyles } from '../../theme';

const DIMENSIONS = {
  swatch: { width: 16, height: 12, borderRadius: 3, stripeWidth: 0 },
  small: { width: 50, height: 12, borderRadius: 3, stripeWidth: 2 },
  large: { width: '100%', height: 24, borderRadius: 5, stripeWidth: 7 },
} as const;
/** The bar is wide enough for this many stripes, and grows for more. */
const MIN_STRIPE_CAPACITY = 4;

interface BeltGraphicProps {
  belt: Pick<Belt, 'color' | 'secondary_color' | 'stripe_count' | 'max_stripe_count'>;
  size?: keyof typeof DIMENSIONS;
}

/** A decorative belt with the second colour along its middle and the stripes on a bar. */
export function BeltGraphic({ belt, size = 'small' }: BeltGraphicProps): ReactNode {
  const styles = useStyles();
  const { color, secondary_color: secondaryColor, stripe_count: stripeCount } = belt;
  const { stripeWidth, ...frame } = DIMENSIONS[size];
  const bar = {
    width: stripeWidth * (2 * Math.max(stripeCount, MIN_STRIPE_CAPACITY) + 1),
    paddingLeft: stripeWidth,
    gap: stripeWidth,
    backgroundColor: color === 'black' ? beltColors.red : beltColors.black,
  };

  return (
    <View aria-hidden style={[styles.belt, frame, { backgroundColor: beltColors[color] }]}>
      {secondaryColor && (
        <View style={[styles.middle, { backgroundColor: beltColors[secondaryColor] }]} />
      )}
      {belt.max_stripe_count > 0 && (
        <View style={[styles.bar, bar]}>
          {Array.from({ length: stripeCount }, (_, index) => (
            <View key={index} style={[styles.stripe, { width: stripeWidth }]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  belt: { borderWidth: 1, borderColor: colors.borderStrong, overflow: 'hidden' },
  middle: { position: 'absolute', top: '33%', bottom: '33%', left: 0, right: 0 },
  bar: { position: 'absolute', top: 0, bottom: 0, right: '8%', flexDirection: 'row' },
  stripe: { backgroundColor: beltColors.white },
}));
