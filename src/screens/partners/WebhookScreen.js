import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { StatusTag } from '../../components/labels';
import { CardRow } from '../../components/rows';
import { useRemoveWebhook, useSendTestEvent, useWebhookDeliveries, useWebhooks } from '../../hooks/partners';
import { formatMoment } from '../../lib/dates';

export function WebhookScreen({ navigation, route }) {
  const { t } = useTranslation();
  const webhookId = route.params?.webhookId;
  const url = useWebhooks().items.find(({ id }) => id === webhookId)?.url;
  const sendTestEvent = useSendTestEvent(webhookId);
  const removeWebhook = useRemoveWebhook(webhookId);

  async function confirmRemoval() {
    const question = {
      title: t('partners.removeQuestion'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await runMutation(removeWebhook, { question })) navigation.goBack();
  }

  function renderDelivery({ eventType, status, attemptCount, responseStatus, createdAt }) {
    const attempts =
      attemptCount > 0
        ? [
            t('partners.attempts', { count: attemptCount }),
            responseStatus ? `HTTP ${responseStatus}` : t('partners.noReply'),
          ]
        : [];
    return (
      <CardRow
        title={`${eventType} · ${formatMoment(createdAt)}`}
        subtitle={attempts.join(' · ')}
        trailing={<StatusTag type="delivery" status={status} />}
      />
    );
  }

  return (
    <Screen
      title={t('partners.deliveries')}
      subtitle={url}
      actions={
        <IconButton icon="trash-outline" isPlain label={t('common.remove')} onPress={confirmRemoval} />
      }
    >
      <PagedList
        query={useWebhookDeliveries(webhookId)}
        renderItem={renderDelivery}
        empty={{
          icon: 'git-network-outline',
          title: t('partners.noDeliveriesTitle'),
          message: t('partners.noDeliveriesMessage'),
        }}
      />
      <Footer>
        <Button
          label={t('partners.sendTest')}
          isPending={sendTestEvent.isPending}
          onPress={() => runMutation(sendTestEvent, {})}
        />
      </Footer>
    </Screen>
  );
}
