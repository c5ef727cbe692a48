import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: DividerProps): ReactNode {
  return <PaperDivider bold style={style} />;
}
