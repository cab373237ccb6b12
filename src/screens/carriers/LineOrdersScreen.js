import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineOrderCard } from '../../components/LineOrderCard';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { WithYard } from '../../components/WithYard';
import { Segments } from '../../components/choices';
import { useGateReports, useLineOrders } from '../../hooks/carrierLinks';
import { useYards } from '../../hooks/yards';
import { MessageCard } from './MessageCard';

function OrderList({ yardId }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useLineOrders(yardId, {})}
      renderItem={(order) => <LineOrderCard order={order} />}
      empty={{
        icon: 'document-text-outline',
        title: t('lineOrders.emptyTitle'),
        message: t('lineOrders.emptyMessage'),
      }}
    />
  );
}

function GateReportList({ yardId }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useGateReports(yardId)}
      renderItem={(message) => <MessageCard message={message} />}
      empty={{
        icon: 'swap-horizontal-outline',
        title: t('lineOrders.noReportsTitle'),
        message: t('lineOrders.noReportsMessage'),
      }}
    />
  );
}

const VIEWS = { orders: OrderList, reports: GateReportList };

/** A yard's exchange with the shipping lines: their orders, and its reports of gate moves. */
export function LineOrdersScreen() {
  const { t } = useTranslation();
  const yards = useYards();
  const [view, setView] = useState('orders');
  const List = VIEWS[view];
  return (
    <Screen title={t('shortcuts.LineOrders')} subtitle={yards.current?.name}>
      <Toolbar>
        <Segments
          options={Object.keys(VIEWS).map((value) => ({ value, label: t(`lineOrders.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <WithYard>{(yard) => <List yardId={yard.id} />}</WithYard>
    </Screen>
  );
}
