import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { WithYard } from '../../components/WithYard';
import { Segments } from '../../components/choices';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { useGateLog, useGateSummary } from '../../hooks/gate';
import { GateEventCard } from './GateEventCard';
import { TurnaroundTile } from './TurnaroundTile';

/** @param {{ summary: import('../../api/generated/client').GateSummary }} props */
function Figures({ summary }) {
  const { t } = useTranslation();
  const { overrideCount, admittedCount, deniedCount } = summary;
  return (
    <Row gap="md" align="stretch">
      <TurnaroundTile summary={summary} />
      <FigureTile
        label={t('gateLog.overrides')}
        icon="warning-outline"
        value={overrideCount}
        note={t('gateLog.counts', { admittedCount, deniedCount })}
      />
    </Row>
  );
}

function GateLog({ yardId, navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('all');
  const summary = useGateSummary(yardId).data;
  return (
    <>
      <Toolbar>
        <Segments
          options={['all', 'overrides'].map((value) => ({ value, label: t(`gateLog.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <PagedList
        query={useGateLog(yardId, view === 'all' ? {} : { isOverride: true })}
        header={summary && <Figures summary={summary} />}
        renderItem={(event) => (
          <GateEventCard
            event={event}
            onPress={() => navigation.navigate('Appointment', { appointmentId: event.appointmentId })}
          />
        )}
        empty={{
          icon: 'reader-outline',
          title: t(`gateLog.empty.${view}`),
          message: t('gateLog.emptyMessage'),
        }}
      />
    </>
  );
}

export function GateLogScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('gateLog.title')}>
      <WithYard>{(yard) => <GateLog yardId={yard.id} navigation={navigation} />}</WithYard>
    </Screen>
  );
}
