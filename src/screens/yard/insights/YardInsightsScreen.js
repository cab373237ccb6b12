import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { WithYard } from '../../../components/WithYard';
import { Chip, ChipScroller } from '../../../components/choices';
import { FigureTile } from '../../../components/figures';
import { Row } from '../../../components/layout';
import { RowGroup, Section, ValueRow } from '../../../components/rows';
import { EmptyState, QueryView, Skeleton } from '../../../components/states';
import { useYardInsights, useYards } from '../../../hooks/yards';
import { formatNumber } from '../../../lib/money';
import { formatDwell } from '../../../lib/yard';
import { ExportButton } from '../ExportButton';
import { StockTile } from '../StockTile';
import { BarList } from './BarList';
import { OccupancyChart } from './OccupancyChart';
import { formatAgeingBand } from './labels';

const PERIOD_DAYS = 30;
const DIMENSIONS = ['customer', 'shippingLine', 'cargoType', 'examination'];
/** A group is marked when it stays this many times longer than the yard's average. */
const LONG_STAY_FACTOR = 1.4;
const LONG_STAY_DAYS = 15;
const SKELETON = <Skeleton hasTiles cardCount={2} />;

/** @typedef {{ insights: import('../../../api/generated/client').YardInsights }} Props */

/** @param {Props} props */
function Figures({ insights: { teu, capacityTeu, dwellDays, previousDwellDays } }) {
  const { t } = useTranslation();
  const change = previousDwellDays === null ? 0 : Number((dwellDays - previousDwellDays).toFixed(1));
  return (
    <Row gap="md" align="stretch">
      <StockTile teu={teu} capacityTeu={capacityTeu} />
      <FigureTile
        label={t('insights.averageStay')}
        icon="time-outline"
        value={formatDwell(dwellDays)}
        note={
          change !== 0 && t(change < 0 ? 'insights.shorter' : 'insights.longer', { days: Math.abs(change) })
        }
        noteColor={change < 0 ? 'success' : 'warning'}
      />
    </Row>
  );
}

/** @param {Props} props */
function Groups({ insights: { groups, dwellDays }, openContainers }) {
  const { t } = useTranslation();
  const [dimension, setDimension] = useState('customer');
  const bars = groups
    .filter((group) => group.dimension === dimension)
    .map((group) => ({
      label: dimension === 'examination' ? t(`examination.${group.name}`) : group.name,
      value: group.teu,
      note: t('insights.teu', { teu: group.teu }),
      figure: formatDwell(group.dwellDays),
      isWarning: group.dwellDays > dwellDays * LONG_STAY_FACTOR,
      onPress: () => openContainers({ [dimension]: group.name }),
    }));
  return (
    <>
      <ChipScroller>
        {DIMENSIONS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`insights.by.${value}`)}
            isSelected={value === dimension}
            onPress={() => setDimension(value)}
          />
        ))}
      </ChipScroller>
      <BarList bars={bars} />
    </>
  );
}

/** @param {Props} props */
function Ageing({ insights, openContainers }) {
  const { t } = useTranslation();
  const bars = insights.ageing.map(({ minDays, maxDays, containerCount }) => ({
    label: formatAgeingBand({ minDays, maxDays }),
    value: containerCount,
    figure: t('insights.containerCount', { count: containerCount }),
    isWarning: minDays >= LONG_STAY_DAYS && containerCount > 0,
    onPress: () => openContainers({ minDays: String(minDays), ...(maxDays && { maxDays: String(maxDays) }) }),
  }));
  return (
    <Section title={t('insights.ageing')}>
      <BarList bars={bars} />
    </Section>
  );
}

/** @param {Props} props */
function Rehandles({ insights: { retrievalCount, rehandleCount, replay, isMinRehandlesOffered } }) {
  const { t } = useTranslation();
  const buildBar = (label, count, total) => ({
    label,
    value: count / total,
    figure: (count / total).toFixed(2),
  });
  const bars = [
    retrievalCount > 0 && buildBar(t('insights.movesMade'), rehandleCount, retrievalCount),
    replay && buildBar(t('insights.replayLowestTier'), replay.lowestTierRehandleCount, replay.retrievalCount),
    replay &&
      buildBar(t('insights.replayFewestMoves'), replay.minRehandlesRehandleCount, replay.retrievalCount),
  ].filter(Boolean);
  const verdict = !replay ? 'tooEarly' : isMinRehandlesOffered ? 'offered' : 'notOffered';
  return (
    <Section title={t('insights.rehandles')}>
      <RowGroup>
        <ValueRow label={t('insights.takenOut')} value={formatNumber(retrievalCount)} />
        <ValueRow label={t('insights.extraMoves')} value={formatNumber(rehandleCount)} />
      </RowGroup>
      <Text variant="label">{t('insights.movesPerContainer')}</Text>
      <BarList bars={bars}>
        <Text variant="caption">{t(`insights.verdict.${verdict}`, { total: replay?.retrievalCount })}</Text>
      </BarList>
    </Section>
  );
}

function Insights({ yardId, navigation }) {
  const { t } = useTranslation();
  const query = useYardInsights(yardId);
  const openContainers = (filter) => navigation.navigate('Containers', filter);
  const importAction = { label: t('imports.stock.title'), onPress: () => navigation.navigate('ImportStock') };
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(insights) =>
        insights.dwellDays === null ? (
          <EmptyState
            icon="bar-chart-outline"
            title={t('insights.emptyTitle')}
            message={t('insights.emptyMessage')}
            action={importAction}
          />
        ) : (
          <Body onRefresh={query.refetch}>
            <Figures insights={insights} />
            {insights.capacityTeu > 0 && <OccupancyChart insights={insights} />}
            <Groups insights={insights} openContainers={openContainers} />
            <Ageing insights={insights} openContainers={openContainers} />
            <Rehandles insights={insights} />
          </Body>
        )
      }
    </QueryView>
  );
}

export function YardInsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const { current } = useYards();
  return (
    <Screen
      title={t('insights.title')}
      subtitle={t('insights.period', { days: PERIOD_DAYS })}
      actions={current && <ExportButton yardId={current.id} filter={{ leftWithinDays: PERIOD_DAYS }} />}
    >
      <WithYard skeleton={SKELETON}>
        {(yard) => <Insights yardId={yard.id} navigation={navigation} />}
      </WithYard>
    </Screen>
  );
}
