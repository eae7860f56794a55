import { toggleStop } from '@hubmile/core/loads/loadProgress';
import type { Coordinates } from '@hubmile/core/mileage/distance';
import type { Load, Stop } from '@hubmile/core/records/load';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { IconButton } from '../../components/base/IconButton';
import { Checkbox } from '../../components/fields/Checkbox';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column, Row } from '../../components/layout/Stack';
import { MapPreview } from '../../components/map/MapPreview';
import { getBoundsAround } from '../../components/map/projection';
import { useLocale } from '../../hooks/useLocale';
import { useRecordUpdate } from '../../hooks/useRecordUpdate';
import { joinDetails } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { PinSheet } from './PinSheet';

const PIN_MARGIN_DEGREES = 1.5;

function getPins(stops: Stop[]): Coordinates[] {
  return stops.flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : { lat, lng }));
}

export function StopChecklist({ load }: { load: Load }) {
  const { t, formatDayAndTime } = useLocale();
  const updateLoad = useRecordUpdate('load', load.id);
  const [stopToPin, setStopToPin] = useState<Stop | null>(null);
  const pins = getPins(load.stops);

  async function savePin(pin: Coordinates | null): Promise<void> {
    const coordinates = pin ?? { lat: null, lng: null };
    await updateLoad(({ stops }) => ({
      stops: stops.map((stop) => (stop.id === stopToPin?.id ? { ...stop, ...coordinates } : stop)),
    }));
    setStopToPin(null);
  }

  return (
    <>
      <SectionHeader title={t('loads.stops')} />
      <RowGroup>
        {load.stops.map((stop) => (
          <Row key={stop.id} gap="tiny" style={styles.row}>
            <Checkbox
              label={t('loads.markDone', { address: stop.address })}
              value={stop.done}
              onToggle={() => updateLoad((current) => toggleStop(current, stop.id))}
            />
            <Column gap="none" grows>
              <AppText variant="cardTitle" selectable>
                {stop.address}
              </AppText>
              <AppText variant="hint" color="textMuted">
                {joinDetails(t(`loads.stopKind.${stop.kind}`), formatDayAndTime(stop.scheduledAt))}
              </AppText>
            </Column>
            <IconButton
              icon={stop.lat === null ? 'location-outline' : 'location'}
              color="brand"
              label={t('loads.pinStop', { address: stop.address })}
              onPress={() => setStopToPin(stop)}
            />
          </Row>
        ))}
      </RowGroup>
      {pins.length > 0 && (
        <MapPreview
          label={t('loads.map')}
          bounds={getBoundsAround(pins, PIN_MARGIN_DEGREES)}
          legs={[]}
          markers={pins}
        />
      )}
      {stopToPin && (
        <PinSheet
          title={stopToPin.address}
          savedPin={getPins([stopToPin])[0] ?? null}
          onSave={savePin}
          onClose={() => setStopToPin(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACING.gap, paddingVertical: SPACING.small } });
