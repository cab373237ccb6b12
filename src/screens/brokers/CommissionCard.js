import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { StatusTag } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { useMarkCommissionReceived } from '../../hooks/brokers';
import { formatLane } from '../../lib/labels';
import { formatMoney } from '../../lib/money';

/** @param {{ commission: import('../../api/generated/client').Commission }} props */
export function CommissionCard({ commission }) {
  const { t } = useTranslation();
  const { amount, clientName, status } = commission;
  const markReceived = useMarkCommissionReceived(commission.tripId);
  const question = {
    title: t('commissions.receivedQuestion', { amount, name: clientName }),
    confirmLabel: t('common.yes'),
  };
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="xs" isFlexible>
          <Text weight="semibold">{t('commissions.from', { name: clientName })}</Text>
          <Text variant="caption">
            {commission.tripReference} · {formatLane(commission)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="figure">{formatMoney(amount)}</Text>
          <StatusTag type="commission" status={status} />
        </Column>
      </Row>
      {status === 'due' && (
        <Button
          variant="secondary"
          label={t('commissions.markReceived')}
          isPending={markReceived.isPending}
          onPress={() =>
            runMutation(markReceived, { question, successMessage: t('commissions.markedReceived') })
          }
        />
      )}
    </Card>
  );
}
