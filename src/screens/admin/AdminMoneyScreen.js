import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { TransferDecision } from '../../components/TransferDecision';
import { Card, Row } from '../../components/layout';
import { useDisputes, useReportedPayments } from '../../hooks/admin';
import { formatAge } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { describeEmptyQueue, QueueTab } from './QueueTab';

function CaseSummary({ amount, reference, parties, time }) {
  return (
    <>
      <Row justify="space-between" isWrapping>
        <Text variant="figure">{formatMoney(amount)}</Text>
        <Text variant="caption">
          {reference} · {formatAge(time)}
        </Text>
      </Row>
      <Text weight="semibold">{parties.map((org) => org.name).join(' → ')}</Text>
    </>
  );
}

function DisputeQueue({ navigation }) {
  const { t } = useTranslation();
  const renderDispute = (dispute) => (
    <Card gap="sm" onPress={() => navigation.navigate('Dispute', { tripId: dispute.tripId })}>
      <CaseSummary
        amount={dispute.total}
        reference={dispute.tripReference}
        parties={[dispute.shipper, dispute.provider]}
        time={dispute.disputedAt}
      />
      <Text color="secondary" numberOfLines={2}>
        {dispute.reason}
      </Text>
    </Card>
  );
  return (
    <PagedList
      query={useDisputes()}
      renderItem={renderDispute}
      getKey={(dispute) => dispute.invoiceId}
      empty={describeEmptyQueue(t, 'disputes')}
    />
  );
}

/** @param {{ payment: import('../../api/generated/client').Payment }} props */
function ReportedPaymentCard({ payment }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <CaseSummary
        amount={payment.transferAmount}
        reference={payment.transferTripReferences.join(', ')}
        parties={[payment.payer, payment.payee]}
        time={payment.createdAt}
      />
      <Text isMono selectable>
        {payment.bankReference}
      </Text>
      <TransferDecision
        paymentId={payment.id}
        confirmTitle={t('admin.confirmTransfer', { reference: payment.bankReference })}
        confirmLabel={t('common.confirm')}
      />
    </Card>
  );
}

function PaymentQueue() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useReportedPayments()}
      renderItem={(payment) => <ReportedPaymentCard payment={payment} />}
      empty={describeEmptyQueue(t, 'payments')}
    />
  );
}

export function AdminMoneyScreen(props) {
  return <QueueTab {...props} views={{ disputes: DisputeQueue, payments: PaymentQueue }} />;
}
