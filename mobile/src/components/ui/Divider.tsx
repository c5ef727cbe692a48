import type { StyleProp, ViewStyle } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: DividerProps) {
  return <PaperDivider bold style={style} />;
}
