import { getDestination, getOrigin } from '@hubmile/core/loads/loadProgress';
import type { LoadData, Stop } from '@hubmile/core/records/load';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Icon } from '../base/Icon';
import { Card, Divider } from '../layout/Card';
import { Column, Row } from '../layout/Stack';
import { LOAD_STATUS_ICONS } from './recordIcons';

function RouteEnd({ stop, align }: { stop: Stop | undefined; align: 'left' | 'right' }) {
  const { formatDayAndTime } = useLocale();
  return (
    <Column gap="none" grows>
      <AppText variant="label" align={align} numberOfLines={2}>
        {stop?.address}
      </AppText>
      <AppText variant="hint" color="textMuted" align={align}>
        {stop && formatDayAndTime(stop.scheduledAt)}
      </AppText>
    </Column>
  );
}

export function LoadCard({ load, footnote }: { load: LoadData; footnote: string }) {
  const { t, formatShortMoney } = useLocale();
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" grows>
          <AppText variant="cardTitle" numberOfLines={2}>
            {load.broker || t('loads.untitled')}
          </AppText>
          {load.loadNumber !== '' && (
            <AppText variant="hint" color="textMuted" numberOfLines={1}>
              {t('loads.numbered', { number: load.loadNumber })}
            </AppText>
          )}
        </Column>
        <Badge {...LOAD_STATUS_ICONS[load.status]} label={t(`loads.status.${load.status}`)} />
      </Row>
      <Divider />
      <Row gap="small">
        <RouteEnd stop={getOrigin(load.stops)} align="left" />
        <Icon name="arrow-forward" />
        <RouteEnd stop={getDestination(load.stops)} align="right" />
      </Row>
      <Divider />
      <Row>
        <AppText variant="hint" color="textMuted" numberOfLines={3} grows>
          {footnote}
        </AppText>
        <AppText variant="amount">{formatShortMoney(load.rateCents)}</AppText>
      </Row>
    </Card>
  );
}
