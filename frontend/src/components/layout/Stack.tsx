import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grows?: boolean;
}

export function Column({ gap = 'gap', align, justify, grows, style, ...props }: StackProps) {
  const gapSize = gap === 'none' ? 0 : SPACING[gap];
  const layout: ViewStyle = { rowGap: gapSize, columnGap: gapSize, alignItems: align, justifyContent: justify };
  return <View style={[layout, grows && { flex: 1 }, style]} {...props} />;
}

export function Row({ align = 'center', wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}
