import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RankColor } from '../../api/generated';
import { beltColors, createThemedStyles, radius, sizes } from '../../theme';
import { ChipRow, Field, Icon, Touchable } from '../ui';

interface ColorFieldProps<Color> {
  label: string;
  /** null stands for no colour. */
  options: readonly Color[];
  value: Color;
  onChange: (color: Color) => void;
}

export function ColorField<Color extends RankColor | null>({
  label,
  options,
  value,
  onChange,
}: ColorFieldProps<Color>): ReactNode {
  const { t } = useTranslation('ranks');
  const styles = useStyles();
  const formatLabel = (color: RankColor | null) => `${label}: ${t(`colors.${color ?? 'none'}`)}`;
  return (
    <Field label={formatLabel(value)}>
      <ChipRow wrap>
        {options.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={formatLabel(color)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && styles.selectedOption]}
          >
            <View style={[styles.swatch, color && { backgroundColor: beltColors[color] }]}>
              {color === null && <Icon name="close" />}
            </View>
          </Touchable>
        ))}
      </ChipRow>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
  },
  selectedOption: { borderColor: colors.primary },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.round,
  },
}));
