import type { Shift } from '@hubmile/core/records/shift';
import { secondsInMinute } from 'date-fns/constants';
import { Figure, FigureRow } from '../../components/figures/Figure';
import type { Recording } from '../../db/repositories/trackRepository';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { formatElapsed, NO_VALUE } from '../../i18n/formatters';

/** Its own component, so that the ticking clock redraws nothing else. */
export function LiveFigures({ shift, recording, isOnline }: { shift: Shift; recording: Recording; isOnline: boolean }) {
  const { t, getJurisdictionName } = useLocale();
  const nowMs = useNow();
  const {
    lastJurisdiction,
    odometer: { lastPlausibleFix },
  } = recording;

  function describeFixAge(): string {
    if (!lastPlausibleFix || shift.state !== 'active') return NO_VALUE;
    const ageSeconds = Math.max(0, Math.floor((nowMs - lastPlausibleFix.at) / 1000));
    return ageSeconds < secondsInMinute
      ? t('shift.seconds', { value: ageSeconds })
      : t('shift.minutes', { value: Math.floor(ageSeconds / secondsInMinute) });
  }

  return (
    <FigureRow>
      <Figure isOnHero label={t('shift.elapsed')} value={formatElapsed(nowMs - shift.startedAt)} />
      <Figure
        isOnHero
        label={isOnline ? t('shift.nowIn') : t('shift.lastKnown')}
        value={lastJurisdiction ? getJurisdictionName(lastJurisdiction) : NO_VALUE}
      />
      <Figure isOnHero label={t('shift.lastFix')} value={describeFixAge()} />
    </FigureRow>
  );
}
