import { useCallback } from 'react';
import { Banner } from '../../components/base/Banner';
import { SavedAttachmentRow } from '../../components/documents/SavedAttachmentRow';
import { RowGroupSlice } from '../../components/layout/Card';
import { RecordList } from '../../components/layout/RecordList';
import { Screen } from '../../components/layout/Screen';
import { AsyncContent } from '../../components/states/AsyncContent';
import { EmptyState } from '../../components/states/EmptyState';
import { listLocalAttachments } from '../../db/repositories/documentRepository';
import { useListLimit } from '../../hooks/useListLimit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>) {
  const { t } = useLocale();
  const { limit, extendLimit } = useListLimit();
  const list = useLiveQuery(useCallback((db) => listLocalAttachments(db, limit), [limit]));
  const exportAction = { label: t('export.action'), onPress: () => navigation.navigate('ExportRecords', {}) };

  return (
    <Screen title={t('documents.filesTitle')}>
      <AsyncContent value={list}>
        {(attachments) => (
          <RecordList
            data={attachments}
            renderItem={({ item, index }) => (
              <RowGroupSlice index={index} rowCount={attachments.length}>
                <SavedAttachmentRow key={item.id} attachment={item} />
              </RowGroupSlice>
            )}
            ListHeaderComponent={
              attachments.length > 0 ? (
                <Banner tone="info" message={t('documents.onlyCopy')} action={exportAction} />
              ) : null
            }
            ListEmptyComponent={
              <EmptyState icon="documents-outline" title={t('documents.emptyTitle')} hint={t('documents.emptyHint')} />
            }
            onEndReached={() => extendLimit(attachments.length)}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
