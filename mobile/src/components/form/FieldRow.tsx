import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../ui';

const DEFAULT_MIN_FIELD_WIDTH = 136;
/** The width at which a date with its year fits on one line. */
export const MIN_DATE_FIELD_WIDTH = 158;

interface FieldRowProps {
  minFieldWidth?: number;
  children: ReactNode;
}

/** Places fields side by side at equal widths, and stacks them when large text leaves no room. */
export function FieldRow({
  minFieldWidth = DEFAULT_MIN_FIELD_WIDTH,
  children,
}: FieldRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * fontScale };
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
