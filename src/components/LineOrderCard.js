import { useTranslation } from 'react-i18next';
import { useLineOrders } from '../hooks/carrierLinks';
import { formatDay } from '../lib/dates';
import { formatEquipment } from '../lib/labels';
import { Text } from './Text';
import { ContainerLabel, Facts, Tag } from './labels';
import { Card, Row } from './layout';
import { Section } from './rows';

const MAX_RELEASE_COUNT = 3;

/** @param {{ order: import('../api/generated/client').LineOrder }} props */
export function LineOrderCard({ order }) {
  const { t } = useTranslation();
  const { equipment, quantity, doneCount } = order;
  const tag =
    doneCount >= quantity
      ? { tone: 'success', label: t('common.done') }
      : { tone: 'info', label: t(`orderAction.${order.action}`) };
  return (
    <Card gap="sm">
      <Row>
        <Text weight="semibold" isFlexible>
          {order.carrier?.name} · {order.reference}
        </Text>
        <Tag {...tag} />
      </Row>
      {order.containerNo && <ContainerLabel number={order.containerNo} variant="body" />}
      <Facts
        items={[
          equipment ? formatEquipment(equipment, quantity) : `${quantity} × ${order.sizeType ?? '–'}`,
          order.isFull !== null && t(order.isFull ? 'lineOrders.full' : 'lineOrders.empty'),
          order.dueDate && formatDay(order.dueDate),
          doneCount > 0 && t('lineOrders.progress', { doneCount, quantity }),
        ]}
      />
    </Card>
  );
}

/** The lines' orders for a truck at the gate: its container's, or, if it names none, the open releases of any empty. */
export function MatchingLineOrders({ yardId, containerNo }) {
  const { t } = useTranslation();
  const { items } = useLineOrders(yardId, { search: containerNo ?? undefined });
  const isOpenRelease = (order) =>
    order.action === 'release' && !order.containerNo && order.doneCount < order.quantity;
  const orders = containerNo ? items : items.filter(isOpenRelease).slice(0, MAX_RELEASE_COUNT);
  if (orders.length === 0) return null;
  return (
    <Section title={t('shortcuts.LineOrders')}>
      {orders.map((order) => (
        <LineOrderCard key={order.id} order={order} />
      ))}
    </Section>
  );
}
