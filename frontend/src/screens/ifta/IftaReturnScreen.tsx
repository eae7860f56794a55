import { getQuarterRange, splitQuarter, type Quarter } from '@hubmile/core/calendar/quarter';
import { getDueDate } from '@hubmile/core/ifta/dueDate';
import { isBlockingFinding } from '@hubmile/core/ifta/filing';
import { formatTaxReturnCsv } from '@hubmile/core/ifta/taxReturnCsv';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Figure, FigureRow } from '../../components/figures/Figure';
import { Card, HeroCard, RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { AsyncContent } from '../../components/states/AsyncContent';
import { readFiling } from '../../db/repositories/iftaRepository';
import { useAccount, useServices } from '../../hooks/useApp';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useToday } from '../../hooks/useClock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails, NO_VALUE } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { shareCsv } from '../../services/files/temporaryFiles';
import { FindingRow, getFindingKey } from './FindingRow';
import { MpgWarning } from './MpgWarning';
import { ReturnLineRow } from './ReturnLineRow';

const MAX_LISTED_BLOCKERS = 3;

function ReturnBody({ quarter, filing }: { quarter: Quarter; filing: Awaited<ReturnType<typeof readFiling>> }) {
  const { t, formatMoney, formatNumber, formatFixed, formatDate } = useLocale();
  const navigation = useNavigation();
  const { rates: ratesService } = useAccount();
  const isQuarterOver = useToday() > getQuarterRange(quarter).to;
  const download = useAsyncValue(useCallback(() => ratesService.downloadRates(quarter), [ratesService, quarter]));
  const {
    taxReturn: { lines, totalCents, totalMiles, totalGallons, mpg },
    findings,
    rates,
  } = filing;
  const blockers = findings.filter(isBlockingFinding);
  const checksAction = { label: t('checks.review'), onPress: () => navigation.navigate('IftaChecks', { quarter }) };

  return (
    <ScrollBody>
      {totalCents !== null && (
        <HeroCard>
          <Figure
            isOnHero
            variant="hero"
            label={totalCents < 0 ? t('ifta.totalCredit') : t('ifta.totalDue')}
            value={formatMoney(Math.abs(totalCents))}
          />
        </HeroCard>
      )}
      {blockers.length > 0 && (
        <Banner tone="danger" message={t('ifta.blocked', { count: blockers.length })} action={checksAction} />
      )}
      <RowGroup>
        {blockers.slice(0, MAX_LISTED_BLOCKERS).map((finding) => (
          <FindingRow key={getFindingKey(finding)} finding={finding} />
        ))}
      </RowGroup>
      {blockers.length === 0 && findings.length > 0 && (
        <Banner tone="warning" message={t('ifta.warnings', { count: findings.length })} action={checksAction} />
      )}
      <MpgWarning filing={filing} />
      {!rates && download.data === null && <Banner tone="info" message={t('ifta.noRates')} />}
      {!rates && download.error !== undefined && (
        <Banner
          tone="warning"
          message={t('ifta.ratesUnreachable')}
          action={{ label: t('common.retry'), onPress: download.refetch }}
        />
      )}
      {!isQuarterOver && <Banner tone="info" message={t('ifta.quarterNotOver')} />}
      {lines.length === 0 && blockers.length === 0 && <Banner tone="info" message={t('ifta.zeroReturn')} />}
      <Card>
        <FigureRow>
          <Figure label={t('common.miles')} value={formatNumber(totalMiles)} />
          <Figure label={t('ifta.gallons')} value={formatNumber(totalGallons)} />
          <Figure label={t('ifta.fleetMpg')} value={mpg === null ? NO_VALUE : formatFixed(mpg, 2)} />
        </FigureRow>
      </Card>
      <RowGroup>
        {lines.map((line) => (
          <ReturnLineRow key={joinDetails(line.jurisdiction, line.kind, line.period?.from)} line={line} />
        ))}
      </RowGroup>
      {rates && (
        <AppText variant="hint" color="textMuted">
          {t('ifta.ratesSource', { source: rates.source, date: formatDate(rates.loadedAt) })}
        </AppText>
      )}
      <AppText variant="hint" color="textMuted">
        {t('ifta.disclaimer')}
      </AppText>
      <RowGroup>
        <ListRow
          icon="archive"
          title={t('export.title')}
          hint={t('export.retention')}
          onPress={() => navigation.navigate('ExportRecords', { year: splitQuarter(quarter).year })}
        />
      </RowGroup>
    </ScrollBody>
  );
}

export function IftaReturnScreen({ route }: ScreenProps<'IftaReturn'>) {
  const { quarter } = route.params;
  const { t, formatQuarter, formatDate } = useLocale();
  const { device } = useServices();
  const filing = useLiveQuery(useCallback((db) => readFiling(db, quarter), [quarter]));

  return (
    <Screen
      title={t('ifta.returnTitle')}
      hint={joinDetails(formatQuarter(quarter), t('ifta.dueOn', { date: formatDate(getDueDate(quarter)) }))}
    >
      <AsyncContent value={filing}>
        {(loaded) => (
          <>
            <ReturnBody quarter={quarter} filing={loaded} />
            {!loaded.findings.some(isBlockingFinding) && (
              <Footer>
                <Button
                  isLarge
                  grows
                  icon="share-outline"
                  label={t('common.shareCsv')}
                  onPress={() =>
                    shareCsv(
                      device,
                      `hubmile-ifta-return-${quarter}.csv`,
                      formatTaxReturnCsv(quarter, loaded.taxReturn),
                    )
                  }
                />
              </Footer>
            )}
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
