import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Thumbnail } from '../../components/Photo';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { askConfirmation } from '../../components/feedback';
import { Tag } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { EmptyState } from '../../components/states';
import { getDevice } from '../../device/currentDevice';
import { formatDayAndTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { getOutbox, useOutboxStore } from '../../outbox/outbox';

/** @typedef {import('../../outbox/queue').OutboxItem} OutboxItem */

/** @param {OutboxItem} item */
function describeItem(t, { type, fields }) {
  if (type === 'pod')
    return {
      icon: 'document-text-outline',
      title: t('pod.title'),
      notes: [t('pod.receivedBy', { name: fields.receiverName }), fields.remarks],
    };
  if (type === 'expense')
    return { icon: 'receipt-outline', title: fields.kind, notes: [formatMoney(fields.amount)] };
  return {
    icon: 'flag-outline',
    title: t(`timeline.${type === 'leg' ? `leg_${fields.step}` : (fields.status ?? fields.kind)}`),
    notes: [fields.note],
  };
}

/** @param {{ item: OutboxItem }} props */
function Refusal({ item }) {
  const { t } = useTranslation();
  async function dismissItem() {
    const question = {
      title: t('outbox.dismissTitle'),
      message: t('outbox.dismissMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) await getOutbox().dismiss(item);
  }
  return (
    <>
      <Notice
        tone="error"
        message={
          item.refusalCode === 'not_found'
            ? t('outbox.tripTakenAway')
            : describeError({ code: item.refusalCode })
        }
      />
      <Row>
        <Button flex={1} variant="danger" label={t('common.remove')} onPress={dismissItem} />
        <Button
          flex={1}
          variant="secondary"
          label={t('common.retry')}
          onPress={() => getOutbox().retry(item)}
        />
      </Row>
    </>
  );
}

/** @param {{ item: OutboxItem }} props */
function ItemCard({ item }) {
  const { t } = useTranslation();
  const { icon, title, notes } = describeItem(t, item);
  const tone = item.refusalCode ? 'error' : 'warning';
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column isFlexible>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption">
            {[`${item.tripReference} · ${formatDayAndTime(item.occurredAt)}`, ...notes]
              .filter(Boolean)
              .join('\n')}
          </Text>
        </Column>
        <Tag tone={tone} label={t(item.refusalCode ? 'outbox.refusedTag' : 'outbox.waitingTag')} />
      </Row>
      {item.fileNames.length > 0 && (
        <Row isWrapping>
          {item.fileNames.map((name, index) => (
            <Thumbnail
              key={name}
              uri={getDevice().files.getKeptUri(name)}
              label={t('camera.photoNumber', { number: index + 1 })}
              size={72}
            />
          ))}
        </Row>
      )}
      {item.refusalCode && <Refusal item={item} />}
    </Card>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useOutboxStore((state) => state.items);
  return (
    <Screen title={t('outbox.title')}>
      <Body>
        {items.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        )}
        {items.map((item) => (
          <ItemCard key={item.id} item={item} />
        ))}
      </Body>
      {items.some((item) => !item.refusalCode) && (
        <Footer>
          <Button label={t('outbox.sendNow')} onPress={() => getOutbox().flush()} />
        </Footer>
      )}
    </Screen>
  );
}
