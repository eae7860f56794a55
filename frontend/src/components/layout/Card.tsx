import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING, type Tone } from '../../theme/tokens';
import { createStyleHook, useTheme } from '../../theme/useTheme';

export function Card({ railTone, style, ...props }: ViewProps & { railTone?: Tone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        styles.padded,
        railTone && { borderLeftWidth: 4, borderLeftColor: colors[railTone] },
        style,
      ]}
      {...props}
    />
  );
}

/** The screen's one solid block. */
export function HeroCard(props: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.hero, styles.padded]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows separated by hairlines. */
export function RowGroup({ children, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.surface, styles.rows]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a `RowGroup` whose rows are separate items of a virtualized list. */
export function RowGroupSlice({ index, rowCount, children }: { index: number; rowCount: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.rows, index > 0 && styles.openTop, index < rowCount - 1 && styles.openBottom]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  surface: { borderRadius: RADII.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  hero: { borderRadius: RADII.card, backgroundColor: colors.hero },
  padded: { padding: SPACING.gutter, gap: SPACING.gap },
  rows: { paddingHorizontal: SPACING.gutter },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.border, opacity: 0.6 },
}));
