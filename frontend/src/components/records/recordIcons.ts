import type { ExpenseCategory } from '@hubmile/core/records/expense';
import type { LoadStatus } from '@hubmile/core/records/load';
import type { DriverRequestStatus } from '../../db/repositories/requestRepository';
import type { TonedIcon } from '../base/Icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, TonedIcon> = {
  fuel: { icon: 'water', tone: 'brand' },
  toll: { icon: 'ticket', tone: 'info' },
  repair: { icon: 'construct', tone: 'warning' },
  food: { icon: 'restaurant', tone: 'success' },
  parking: { icon: 'bed', tone: 'neutral' },
  other: { icon: 'pricetag', tone: 'neutral' },
};

export const LOAD_STATUS_ICONS: Record<LoadStatus, TonedIcon> = {
  planned: { icon: 'calendar', tone: 'neutral' },
  in_transit: { icon: 'navigate', tone: 'info' },
  delivered: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

export const REQUEST_STATUS_ICONS: Record<DriverRequestStatus, TonedIcon> = {
  waiting: { icon: 'cloud-upload', tone: 'info' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  pending: { icon: 'time', tone: 'warning' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
};
