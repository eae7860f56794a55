import { useState } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { SelectField } from '../../components/fields/SelectField';
import { Bar } from '../../components/figures/Bars';
import { Card } from '../../components/layout/Card';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { useAccount } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { useRecordYears } from '../../hooks/useRecordYears';
import type { ScreenProps } from '../../navigation/routes';
import { exportRecords } from '../../services/files/recordsExport';

export function ExportRecordsScreen({ route }: ScreenProps<'ExportRecords'>) {
  const { t, formatNumber } = useLocale();
  const account = useAccount();
  const years = useRecordYears();
  const [year, setYear] = useState<number | 'all'>(route.params.year ?? 'all');
  const [progress, setProgress] = useState<number | null>(null);
  const [missingFileCount, setMissingFileCount] = useState(0);

  async function shareArchive(): Promise<void> {
    const archive = await exportRecords(account, year, setProgress).finally(() => setProgress(null));
    setMissingFileCount(archive.missingFileCount);
    await account.device.sharing.shareFile(archive.file);
  }

  return (
    <Screen title={t('export.title')}>
      <ScrollBody>
        <AppText color="textSecondary">{t('export.contents')}</AppText>
        <SelectField<number | 'all'>
          label={t('common.period')}
          hint={t('export.retention')}
          icon="calendar-outline"
          options={[
            { value: 'all', label: t('export.everything') },
            ...years.map((value) => ({ value, label: String(value) })),
          ]}
          value={year}
          onChange={setYear}
        />
        {progress !== null && (
          <Card role="progressbar" aria-label={t('export.title')} aria-valuenow={progress}>
            <AppText variant="label">{t('export.progress', { percent: formatNumber(progress) })}</AppText>
            <Bar fraction={progress / 100} />
          </Card>
        )}
        {missingFileCount > 0 && (
          <Banner tone="warning" message={t('export.missingFiles', { count: missingFileCount })} />
        )}
      </ScrollBody>
      <Footer>
        <Button isLarge grows icon="share-outline" label={t('export.action')} onPress={shareArchive} />
      </Footer>
    </Screen>
  );
}
