import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { IconSquare, type TonedIcon } from '../base/Icon';
import { Card } from '../layout/Card';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Stack';

const TILE_PADDING_WIDTH = 30;
const DIGIT_WIDTH = 11;
const MIN_TILE_WIDTH = 134;

interface Stat extends TonedIcon {
  label: string;
  value: string;
}

/** Tiles side by side. They stack when a value would not fit on one line. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  const valueWidths = stats.map((stat) => TILE_PADDING_WIDTH + stat.value.length * DIGIT_WIDTH);
  return (
    <Grid minColumnWidth={Math.max(MIN_TILE_WIDTH, ...valueWidths)}>
      {stats.map(({ icon, tone, label, value }) => (
        <Card key={label} railTone={tone} accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
          <Row gap="small">
            <IconSquare icon={icon} tone={tone} size={28} />
            <AppText variant="hint" color="textMuted" grows>
              {label}
            </AppText>
          </Row>
          <AppText variant="amount">{value}</AppText>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.small,
    padding: SPACING.gap,
    borderLeftWidth: 3,
    borderRadius: RADII.control,
  },
});
