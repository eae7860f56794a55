import { AnalyticsEventEntity } from './analyticsEvent';
import { DeletedAccountTokenEntity } from './deletedAccountToken';
import { FleetEntity } from './fleet';
import { InviteEntity } from './invite';
import { PasswordResetEntity } from './passwordReset';
import { QuarterRatesEntity } from './quarterRates';
import { RateLimitEntity } from './rateLimit';
import { ReceiptEntity } from './receipt';
import { RecordEntity } from './record';
import { RequestEntity } from './request';
import { SessionEntity } from './session';
import { SharedLoadEntity } from './sharedLoad';
import { TokenPairEntity } from './tokenPair';
import { UserEntity } from './user';

export const ENTITIES = [
  AnalyticsEventEntity,
  DeletedAccountTokenEntity,
  FleetEntity,
  InviteEntity,
  PasswordResetEntity,
  QuarterRatesEntity,
  RateLimitEntity,
  ReceiptEntity,
  RecordEntity,
  RequestEntity,
  SessionEntity,
  SharedLoadEntity,
  TokenPairEntity,
  UserEntity,
];
