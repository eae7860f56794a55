import type { RecordType } from '@hubmile/core/records/recordTypes';
import { StackActions } from '@react-navigation/native';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Figure, FigureRow } from '../../components/figures/Figure';
import { Card } from '../../components/layout/Card';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import { listDriverRequests, listOutstandingUploads } from '../../db/repositories/requestRepository';
import { listRefusedStamps } from '../../db/repositories/syncRepository';
import { useAccount } from '../../hooks/useApp';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinDetails, NO_VALUE } from '../../i18n/formatters';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';
import { SyncBadge } from './SyncBadge';

const MAX_LISTED_RECORDS = 50;

interface RefusedRecord {
  id: string;
  type: RecordType;
  errorCode: string;
  /** Text of the record's own that identifies it. */
  name: string;
  /** The screen where it can be fixed; `null` for a deletion. */
  route: { name: keyof StackRoutes; params: object } | null;
}

async function describeRecord(
  db: Executor,
  type: RecordType,
  id: string,
): Promise<Pick<RefusedRecord, 'name' | 'route'>> {
  const record = await findRecord(db, type, id);
  if (!record) return { name: '', route: null };
  if ('broker' in record)
    return {
      name: joinDetails(record.loadNumber, record.broker),
      route: { name: 'LoadEditor', params: { loadId: id } },
    };
  if ('startDate' in record) return { name: record.startDate, route: { name: 'ShiftDetail', params: { shiftId: id } } };
  if ('parentId' in record)
    return { ...(await describeRecord(db, record.parentType, record.parentId)), name: record.name };
  return { name: joinDetails(record.vendor, record.date), route: { name: 'ExpenseEditor', params: { expenseId: id } } };
}

async function listRefusedRecords(db: Executor): Promise<RefusedRecord[]> {
  const unsentRequests = await listDriverRequests(db, { limit: 0 });
  const uploads = (await listOutstandingUploads(db)).map((upload) => ({ ...upload, id: upload.requestId }));
  const refusedRecords = [...unsentRequests, ...uploads].flatMap(({ id, errorCode, vendor }): RefusedRecord[] =>
    errorCode
      ? [
          {
            id,
            type: 'request',
            errorCode,
            name: vendor,
            route: { name: 'RequestDetail', params: { requestId: id } },
          },
        ]
      : [],
  );
  for (const { id, type, errorCode } of await listRefusedStamps(db, MAX_LISTED_RECORDS)) {
    if (errorCode) refusedRecords.push({ id, type, errorCode, ...(await describeRecord(db, type, id)) });
  }
  return refusedRecords;
}

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const { t, formatDayAndTime, formatNumber, describeErrorCode } = useLocale();
  const { sync } = useAccount();
  const { state, unsentCount, lastSyncedAt, errorCode } = useSyncSummary();
  const { data: refusedRecords = [] } = useLiveQuery(listRefusedRecords);

  return (
    <Screen title={t('sync.title')}>
      <ScrollBody>
        <Card>
          <Row>
            <SyncBadge state={state} />
          </Row>
          <FigureRow>
            <Figure
              variant="cardTitle"
              label={t('sync.lastSynced')}
              value={lastSyncedAt === null ? NO_VALUE : formatDayAndTime(lastSyncedAt)}
            />
            <Figure variant="cardTitle" label={t('sync.unsent')} value={formatNumber(unsentCount)} />
          </FigureRow>
          <AppText variant="hint" color="textMuted">
            {t('sync.explanation')}
          </AppText>
        </Card>
        {errorCode !== null && <Banner tone="warning" message={describeErrorCode(errorCode)} />}
        {refusedRecords.map(({ route, ...record }) => (
          <Card key={record.id} railTone="danger">
            <AppText variant="cardTitle">{joinDetails(t(`sync.recordType.${record.type}`), record.name)}</AppText>
            <AppText color="danger">{describeErrorCode(record.errorCode)}</AppText>
            <Row>
              {route && (
                <Button
                  variant="tinted"
                  grows
                  label={t('common.open')}
                  onPress={() => navigation.dispatch(StackActions.push(route.name, route.params))}
                />
              )}
              <Button variant="outline" grows label={t('common.retry')} onPress={() => sync.retryRefused(record.id)} />
            </Row>
          </Card>
        ))}
      </ScrollBody>
      <Footer>
        <Button isLarge grows icon="sync" label={t('sync.syncNow')} onPress={sync.syncNow} />
      </Footer>
    </Screen>
  );
}
