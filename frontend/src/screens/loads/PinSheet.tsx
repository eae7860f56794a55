import type { Coordinates } from '@hubmile/core/mileage/distance';
import { useState } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/layout/Stack';
import { MapPreview } from '../../components/map/MapPreview';
import { getBoundsAround } from '../../components/map/projection';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useLocale } from '../../hooks/useLocale';

/** The margin around the centre at each zoom level, in degrees. */
const ZOOM_MARGINS = [14, 5, 1.5, 0.4, 0.1];
const SAVED_PIN_ZOOM_INDEX = 2;

interface PinSheetProps {
  title: string;
  savedPin: Coordinates | null;
  onSave: (pin: Coordinates | null) => Promise<void>;
  onClose: () => void;
}

export function PinSheet({ title, savedPin, onSave, onClose }: PinSheetProps) {
  const { t } = useLocale();
  const [pin, setPin] = useState(savedPin);
  const [{ center, zoomIndex }, setViewport] = useState({
    center: savedPin,
    zoomIndex: savedPin ? SAVED_PIN_ZOOM_INDEX : 0,
  });
  const changeZoom = (step: number) => setViewport({ center: pin, zoomIndex: zoomIndex + step });

  return (
    <FormSheet
      title={title}
      submitLabel={t('loads.savePin')}
      isSubmitDisabled={!pin}
      onSubmit={() => onSave(pin)}
      onClose={onClose}
    >
      <MapPreview
        label={t('loads.pinHint')}
        height={260}
        bounds={getBoundsAround(center ? [center] : [], ZOOM_MARGINS[zoomIndex] ?? 0)}
        legs={[]}
        markers={pin ? [pin] : []}
        onPress={setPin}
      />
      <Row gap="small">
        <AppText variant="hint" color="textMuted" grows>
          {t('loads.pinHint')}
        </AppText>
        <IconButton
          icon="remove"
          hasBorder
          label={t('loads.zoomOut')}
          isDisabled={zoomIndex === 0}
          onPress={() => changeZoom(-1)}
        />
        <IconButton
          icon="add"
          hasBorder
          label={t('loads.zoomIn')}
          isDisabled={!pin || zoomIndex === ZOOM_MARGINS.length - 1}
          onPress={() => changeZoom(1)}
        />
      </Row>
      {savedPin && <Button variant="dangerTinted" label={t('loads.removePin')} onPress={() => onSave(null)} />}
    </FormSheet>
  );
}
