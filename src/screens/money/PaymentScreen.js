import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { TransferDecision } from '../../components/TransferDecision';
import { HeadlineCard } from '../../components/figures';
import { StatusTag } from '../../components/labels';
import { CardRow, RowGroup, ValueRow } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { usePayment } from '../../hooks/money';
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
  if (status !== 'created') return { tone: 'success', message: t(`payment.captured.${direction}`, names) };
  if (bankReference)
    return { tone: 'warning', message: t(`payment.awaitingConfirmation.${direction}`, names) };
  return {
    tone: 'warning',
    message: t(instructions ? 'payment.awaitingTransfer' : 'payment.outcomeUnknown', names),
  };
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
    return (
      <TransferDecision
        paymentId={payment.id}
        confirmTitle={t('payment.confirmTitle', { amount: payment.transferAmount })}
        confirmLabel={t('common.yes')}
      />
    );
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
      <QueryView query={query} skeleton={<Skeleton hasBanner cardCount={1} />}>
        {(payment) => <PaymentDetails payment={payment} onRefresh={query.refetch} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
