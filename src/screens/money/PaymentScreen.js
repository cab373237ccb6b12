import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { HeadlineCard } from '../../components/figures';
import { StatusTag } from '../../components/labels';
import { Row } from '../../components/layout';
import { CardRow, RowGroup, ValueRow } from '../../components/rows';
import { QueryView } from '../../components/states';
import { useConfirmPayment, usePayment, useRejectPayment } from '../../hooks/money';
import { formatDayAndTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { TransferSteps } from './TransferSteps';

/** @typedef {import('../../api/generated/client').Payment} Payment */

/** @param {Payment} payment */
function describeState(t, { status, direction, failureCode, bankReference, instructions, payer, payee }) {
  const names = { payer: payer.name, payee: payee.name };
  if (status === 'failed')
    return { tone: 'error', message: t([`paymentFailure.${failureCode}`, 'paymentFailure.declined'], names) };
  if (status === 'refunded') return { tone: 'neutral', message: t('payment.refunded', names) };
  if (status !== 'created') return { tone: 'success', message: t('payment.captured', names) };
  if (bankReference)
    return { tone: 'warning', message: t(`payment.awaitingConfirmation.${direction}`, names) };
  return {
    tone: 'warning',
    message: t(instructions ? 'payment.awaitingTransfer' : 'payment.outcomeUnknown', names),
  };
}

/** @param {{ payment: Payment }} props */
function PayeeActions({ payment }) {
  const { t } = useTranslation();
  const confirmPayment = useConfirmPayment(payment.id);
  const rejectPayment = useRejectPayment(payment.id);
  const confirmQuestion = {
    title: t('payment.confirmTitle', { amount: payment.transferAmount }),
    message: t('payment.confirmMessage'),
    confirmLabel: t('common.yes'),
  };
  const rejectQuestion = {
    title: t('payment.rejectTitle'),
    message: t('payment.rejectMessage'),
    confirmLabel: t('payment.reject'),
    isDestructive: true,
  };
  return (
    <Row align="stretch">
      <Button
        flex={2}
        variant="danger"
        label={t('payment.reject')}
        isPending={rejectPayment.isPending}
        onPress={() => runMutation(rejectPayment, { question: rejectQuestion })}
      />
      <Button
        flex={3}
        label={t('payment.confirm')}
        isPending={confirmPayment.isPending}
        onPress={() =>
          runMutation(confirmPayment, { question: confirmQuestion, successMessage: t('payment.confirmed') })
        }
      />
    </Row>
  );
}

/** @param {{ payment: Payment }} props */
function PaymentActions({ payment, navigation }) {
  const { t } = useTranslation();
  const isPayer = payment.direction === 'out';
  if (isPayer && payment.status === 'failed')
    return (
      <Button
        label={t('payment.tryAgain')}
        onPress={() =>
          payment.transferTripReferences.length > 1
            ? navigation.replace('Counterparty', { orgId: payment.payee.id })
            : navigation.replace('Pay', { tripId: payment.tripId })
        }
      />
    );
  if (!isPayer && payment.status === 'created' && payment.bankReference)
    return <PayeeActions payment={payment} />;
  return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
}

/** @param {{ payment: Payment }} props */
function PaymentDetails({ payment, onRefresh, navigation }) {
  const { t } = useTranslation();
  const references = payment.transferTripReferences;
  const headline = (
    <>
      <HeadlineCard
        label={t(`paymentKind.${payment.kind}`)}
        value={formatMoney(payment.transferAmount)}
        note={`${payment.payer.name} → ${payment.payee.name}`}
        tag={<StatusTag type="payment" status={payment.status} />}
      />
      {references.length > 1 && (
        <Notice icon="layers-outline" message={t('payment.covers', { references: references.join(', ') })} />
      )}
    </>
  );
  if (
    payment.direction === 'out' &&
    payment.status === 'created' &&
    payment.instructions &&
    !payment.bankReference
  ) {
    return <TransferSteps payment={payment}>{headline}</TransferSteps>;
  }
  return (
    <>
      <Body onRefresh={onRefresh}>
        {headline}
        <Notice {...describeState(t, payment)} />
        <RowGroup>
          <ValueRow
            label={t('payment.date')}
            value={formatDayAndTime(payment.settledAt ?? payment.createdAt)}
          />
          {payment.bankReference && (
            <ValueRow label={t('payment.bankReference')} value={payment.bankReference} />
          )}
        </RowGroup>
        <CardRow
          icon="navigate-outline"
          subtitle={references.length > 1 && formatMoney(payment.amount)}
          title={t('payment.viewTrip', { reference: payment.tripReference })}
          onPress={() => navigation.navigate('Trip', { tripId: payment.tripId })}
        />
      </Body>
      <Footer>
        <PaymentActions payment={payment} navigation={navigation} />
      </Footer>
    </>
  );
}

export function PaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePayment(route.params?.paymentId);
  return (
    <Screen title={t('payment.title')} subtitle={query.data?.tripReference}>
      <QueryView query={query}>
        {(payment) => <PaymentDetails payment={payment} onRefresh={query.refetch} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
