import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/InboxButton';
import { Body, TabScreen } from '../../components/Screen';
import { Shortcuts } from '../../components/Shortcuts';
import { WithYard } from '../../components/WithYard';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { Skeleton } from '../../components/states';
import { useYards } from '../../hooks/yards';
import { formatGreeting } from '../../lib/dates';
import { canPlanYard } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { GateFigures, NextTrucks } from '../gate/GateOutlook';
import { StockTile } from './StockTile';
import { YardMenu } from './YardMenu';
import { YardTasks } from './YardTasks';

const isGateOnly = (user) => !canPlanYard(user);

const SHORTCUTS = [
  { route: 'Gate', icon: 'scan-outline', isShown: isGateOnly },
  { route: 'Containers', icon: 'search-outline', isShown: () => true },
  { route: 'ContainerForm', icon: 'add', isShown: canPlanYard },
  { route: 'YardInsights', icon: 'bar-chart-outline', isShown: canPlanYard },
  { route: 'LineOrders', icon: 'document-text-outline', isShown: () => true },
  { route: 'WalkIn', icon: 'walk-outline', isShown: isGateOnly },
];

/** @param {{ yard: import('../../api/generated/client').Yard }} props */
function Figures({ yard: { counts }, navigation }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="stretch">
      <StockTile
        teu={counts.teu}
        capacityTeu={counts.capacityTeu}
        onPress={() => navigation.navigate('Containers')}
      />
      <FigureTile
        label={t('yard.movesToday')}
        icon="swap-horizontal-outline"
        value={counts.gateInTodayCount + counts.gateOutTodayCount}
        note={t('yard.inAndOut', { inCount: counts.gateInTodayCount, outCount: counts.gateOutTodayCount })}
        onPress={() => navigation.navigate('GateLog')}
      />
    </Row>
  );
}

export function YardHomeScreen({ navigation }) {
  // The greeting follows the language.
  useTranslation();
  const user = useUser();
  const yards = useYards();
  const actions = (
    <>
      {yards.current && <YardMenu yards={yards} navigation={navigation} />}
      <InboxButton />
    </>
  );
  return (
    <TabScreen eyebrow={yards.current?.name ?? user.org?.name} title={formatGreeting()} actions={actions}>
      <WithYard hasStaleNotice skeleton={<Skeleton hasTiles cardCount={1} />}>
        {(yard) => (
          <Body onRefresh={yards.refetch}>
            <Figures yard={yard} navigation={navigation} />
            <GateFigures yardId={yard.id} />
            <Shortcuts shortcuts={SHORTCUTS.filter((shortcut) => shortcut.isShown(user))} />
            {canPlanYard(user) && <YardTasks yard={yard} navigation={navigation} />}
            <NextTrucks yardId={yard.id} />
          </Body>
        )}
      </WithYard>
    </TabScreen>
  );
}
