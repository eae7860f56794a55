import { Text, type TextProps, type TextStyle } from 'react-native';
import { TYPOGRAPHY, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const LARGE_FONT_SIZE = 20;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  grows?: boolean;
}

export function AppText({ variant = 'body', color = 'text', align, grows, style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      // Text that is large already scales less, so that a figure stays on one line.
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.2 : 1.8}
      style={[
        typography,
        { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] },
        grows && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
