import { buildQuarter, getQuarterOfDate, splitQuarter, type Quarter } from '@hubmile/core/calendar/quarter';
import { getDueDate } from '@hubmile/core/ifta/dueDate';
import { formatSummaryCsv } from '@hubmile/core/ifta/summary';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { QuarterControl } from '../../components/fields/QuarterControl';
import { YearField } from '../../components/fields/YearField';
import { Figure, FigureRow } from '../../components/figures/Figure';
import { HeroCard } from '../../components/layout/Card';
import { Screen, ScrollBody, Toolbar } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoRecords } from '../../components/states/NoRecords';
import { readQuarterSummary } from '../../db/repositories/iftaRepository';
import { useServices } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/formatters';
import { shareCsv } from '../../services/files/temporaryFiles';
import { SummaryTable } from './SummaryTable';

function QuarterOverview({ quarter, summary, hasQueuedPoints }: Awaited<ReturnType<typeof readQuarterSummary>>) {
  const { t, formatNumber, formatFixed } = useLocale();
  const navigation = useNavigation();
  const { tracking } = useServices();
  const { rows, totalMiles, totalGallons, mpg, uncountedFuelCount } = summary;
  const fixAction = { label: t('ifta.fix'), onPress: () => navigation.navigate('IftaChecks', { quarter }) };
  const resolveAction = { label: t('ifta.resolveNow'), onPress: tracking.resolvePendingMiles };

  return (
    <ScrollBody>
      {totalMiles === 0 ? (
        <NoRecords icon="map-outline" title={t('ifta.emptyTitle')} hint={t('ifta.emptyHint')} />
      ) : (
        <HeroCard>
          <FigureRow>
            <Figure isOnHero variant="hero" label={t('common.miles')} value={formatNumber(totalMiles)} />
            <Figure isOnHero variant="hero" label={t('ifta.gallons')} value={formatNumber(totalGallons)} />
            <Figure
              isOnHero
              variant="hero"
              label={t('ifta.fleetMpg')}
              value={mpg === null ? NO_VALUE : formatFixed(mpg, 2)}
            />
          </FigureRow>
        </HeroCard>
      )}
      <Row align="stretch">
        <Button
          variant="tinted"
          grows
          icon="checkmark-done"
          label={t('ifta.checksButton')}
          onPress={fixAction.onPress}
        />
        <Button
          variant="tinted"
          grows
          icon="document-text"
          label={t('ifta.returnTitle')}
          onPress={() => navigation.navigate('IftaReturn', { quarter })}
        />
      </Row>
      {uncountedFuelCount > 0 && (
        <Banner tone="warning" message={t('ifta.uncountedFuel', { count: uncountedFuelCount })} action={fixAction} />
      )}
      {(rows.length > 0 || totalMiles > 0) && (
        <SummaryTable summary={summary} pendingAction={hasQueuedPoints ? resolveAction : fixAction} />
      )}
    </ScrollBody>
  );
}

export function IftaScreen() {
  const { t, formatDate } = useLocale();
  const { device } = useServices();
  const currentQuarter = getQuarterOfDate(useToday());
  const [chosenQuarter, setChosenQuarter] = useState<Quarter | null>(null);
  const quarter = chosenQuarter ?? currentQuarter;
  const { year, quarterNumber } = splitQuarter(quarter);
  const overview = useLiveQuery(useCallback((db) => readQuarterSummary(db, quarter), [quarter]));
  // The previous result outlives a change of quarter, and must not show under the new quarter's name.
  const data = overview.data?.quarter === quarter ? overview.data : undefined;

  const shareButton = data && data.summary.totalMiles + data.summary.totalGallons > 0 && (
    <Button
      variant="tinted"
      icon="share-outline"
      label={t('common.shareCsv')}
      onPress={() => shareCsv(device, `hubmile-ifta-${quarter}.csv`, formatSummaryCsv(quarter, data.summary))}
    />
  );

  return (
    <Screen
      title={t('ifta.title')}
      hint={t('ifta.dueOn', { date: formatDate(getDueDate(quarter)) })}
      action={shareButton}
    >
      <Toolbar>
        <Row gap="small">
          <Column grows>
            <QuarterControl
              value={quarterNumber}
              onChange={(chosenNumber) => setChosenQuarter(buildQuarter(year, chosenNumber))}
            />
          </Column>
          <YearField
            value={year}
            onChange={(chosenYear) => setChosenQuarter(buildQuarter(chosenYear, quarterNumber))}
          />
        </Row>
      </Toolbar>
      <AsyncContent value={{ ...overview, data }}>{(loaded) => <QuarterOverview {...loaded} />}</AsyncContent>
    </Screen>
  );
}
