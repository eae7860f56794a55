import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Stack';

/** Equal columns, which stack when the screen is narrow or the text is large. */
export function Grid({ children, minColumnWidth = 156 }: { children: ReactNode; minColumnWidth?: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wraps align="stretch">
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale }}>{child}</View>,
      )}
    </Row>
  );
}
