import { orderBy } from 'es-toolkit';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Stack';

export function Bar({ fraction, height = 10 }: { fraction: number; height?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${(fraction || 0) * 100}%` }]} />
    </View>
  );
}

interface RankedItem {
  label: string;
  value: number;
  valueText: string;
}

export function RankedBars({ title, items }: { title: string; items: RankedItem[] }) {
  if (items.length === 0) return null;
  const maxValue = Math.max(...items.map((item) => item.value));
  return (
    <Card>
      <AppText variant="cardTitle">{title}</AppText>
      {orderBy(items, ['value'], ['desc']).map(({ label, value, valueText }) => (
        <Column key={label} gap="tiny" accessible role="group" aria-label={`${label}: ${valueText}`}>
          <Row>
            <AppText grows>{label}</AppText>
            <AppText variant="label">{valueText}</AppText>
          </Row>
          <Bar fraction={value / maxValue} />
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: 6, backgroundColor: colors.sunken },
  fill: { height: '100%', borderRadius: 6, backgroundColor: colors.brand },
}));
