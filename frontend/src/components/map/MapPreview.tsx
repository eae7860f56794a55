import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { View } from 'react-native';
import type { MapProps } from '../../device/views';
import { useApp } from '../../hooks/useApp';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RADII } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { BoundaryMap } from './BoundaryMap';

interface MapPreviewProps extends MapProps {
  label: string;
  height?: number;
  highlighted?: (Jurisdiction | null)[];
}

export function MapPreview({ label, height = 168, highlighted = [], ...mapProps }: MapPreviewProps) {
  const styles = useStyles();
  const { StreetMap } = useApp().views;
  const isOnline = useIsOnline();
  return (
    <View accessible role="figure" aria-label={label} style={[styles.frame, { height }]}>
      {StreetMap && isOnline ? <StreetMap {...mapProps} /> : <BoundaryMap {...mapProps} highlighted={highlighted} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.infoTint,
  },
}));
