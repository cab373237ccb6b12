import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { InboxButton } from '../../components/InboxButton';
import { Body, TabScreen } from '../../components/Screen';
import { ActionSheet } from '../../components/Sheet';
import { Shortcuts } from '../../components/Shortcuts';
import { WithYard } from '../../components/WithYard';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { Skeleton } from '../../components/states';
import { switchYard, useYards } from '../../hooks/yards';
import { formatGreeting } from '../../lib/dates';
import { getCityName } from '../../lib/labels';
import { formatNumber } from '../../lib/money';
import { hasAnyRole } from '../../lib/roles';
import { canPlanYard, toPercent } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { GateFigures, NextTrucks } from '../gate/GateOutlook';

const isGateOnly = (user) => !canPlanYard(user);

const SHORTCUTS = [
  { route: 'Gate', icon: 'scan-outline', isShown: isGateOnly },
  { route: 'Containers', icon: 'search-outline', isShown: () => true },
  { route: 'ContainerForm', icon: 'add', isShown: canPlanYard },
  { route: 'YardInsights', icon: 'bar-chart-outline', isShown: canPlanYard },
  { route: 'ImportStock', icon: 'document-attach-outline', isShown: canPlanYard },
  { route: 'LineOrders', icon: 'document-text-outline', isShown: () => true },
  { route: 'WalkIn', icon: 'walk-outline', isShown: isGateOnly },
];

/** @typedef {{ yard: import('../../api/generated/client').Yard }} Props */

/** @param {Props} props */
function Figures({ yard: { counts }, navigation }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="stretch">
      <FigureTile
        label={t('insights.inYard')}
        icon="layers-outline"
        value={formatNumber(counts.teu)}
        note={t('insights.teuFull', { percent: toPercent(counts.teu, counts.capacityTeu) })}
        onPress={() => navigation.navigate('Containers')}
      />
      <FigureTile
        label={t('yard.movesToday')}
        icon="swap-horizontal-outline"
        value={counts.gateInTodayCount + counts.gateOutTodayCount}
        note={t('yard.inAndOut', { inCount: counts.gateInTodayCount, outCount: counts.gateOutTodayCount })}
      />
    </Row>
  );
}

/** @param {Props} props */
function Tasks({ yard: { blocks, counts }, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const buildCountTask = (count, icon, key, filter) =>
    count > 0 && { icon, title: t(key, { count }), route: ['Containers', filter] };
  const isNew = canPlanYard(user) && counts.teu === 0;
  const tasks = [
    isNew && blocks.length === 0 && { icon: 'grid-outline', title: t('block.emptyTitle'), route: ['Block'] },
    isNew && { icon: 'document-attach-outline', title: t('yard.importTask'), route: ['ImportStock'] },
    isNew &&
      hasAnyRole(user, 'org_owner') && {
        icon: 'people-outline',
        title: t('staff.title'),
        route: ['Team'],
      },
    buildCountTask(counts.unplacedCount, 'cube-outline', 'yard.waitingCount', { isPlaced: 'false' }),
    buildCountTask(counts.pendingExaminationCount, 'clipboard-outline', 'yard.examinationCount', {
      examination: 'pending',
    }),
    buildCountTask(counts.heldCount, 'lock-closed-outline', 'yard.heldCount', { isHeld: 'true' }),
  ].filter(Boolean);
  if (tasks.length === 0) return null;
  return (
    <Section title={t('home.needsYou')}>
      <RowGroup>
        {tasks.map(({ route, ...task }) => (
          <ListRow key={task.icon} tone="warning" {...task} onPress={() => navigation.navigate(...route)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function YardMenu({ yards, navigation }) {
  const { t } = useTranslation();
  const isPlanner = canPlanYard(useUser());
  const [isOpen, setIsOpen] = useState(false);
  const others = yards.data.filter(({ id }) => id !== yards.current.id);
  if (!isPlanner && others.length === 0) return null;
  const actions = [
    isPlanner && {
      icon: 'settings-outline',
      title: t('yard.settings'),
      onPress: () => navigation.navigate('YardSetup', { yardId: yards.current.id }),
    },
    ...others.map(({ id, name, city }) => ({
      icon: 'swap-horizontal-outline',
      title: t('yard.switchTo', { name }),
      subtitle: getCityName(city),
      onPress: () => switchYard(id),
    })),
    isPlanner && {
      icon: 'add',
      title: t('yard.addAnother'),
      onPress: () => navigation.navigate('YardSetup'),
    },
  ];
  return (
    <>
      <IconButton icon="business-outline" label={t('yard.menu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={yards.current.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function YardHomeScreen({ navigation }) {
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
            <Tasks yard={yard} navigation={navigation} />
            <NextTrucks yardId={yard.id} />
          </Body>
        )}
      </WithYard>
    </TabScreen>
  );
}
