import { Badge } from '../../components/base/Badge';
import type { TonedIcon } from '../../components/base/Icon';
import { useLocale } from '../../hooks/useLocale';

const STATE_ICONS = {
  active: { icon: 'radio-button-on', tone: 'success' },
  paused: { icon: 'pause', tone: 'warning' },
  ended: { icon: 'stop', tone: 'neutral' },
  interrupted: { icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, TonedIcon>;

export function ShiftStateBadge({ state }: { state: keyof typeof STATE_ICONS }) {
  const { t } = useLocale();
  return <Badge {...STATE_ICONS[state]} label={t(`shift.state.${state}`)} />;
}
