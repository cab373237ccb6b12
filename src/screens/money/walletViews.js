import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { PaymentRow } from '../../components/PaymentRow';
import { Body } from '../../components/Screen';
import { CardRow, Section } from '../../components/rows';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useDues, usePayments, useWalletInsights } from '../../hooks/money';
import { AgeSection } from './AgeSection';
import { DueAmount, DueRow } from './DueRow';
import { MonthlyChart } from './MonthlyChart';
import { WalletSummary } from './WalletSummary';

function describeNoDues(t) {
  return {
    icon: 'checkmark-done',
    tone: 'success',
    title: t('wallet.noDuesTitle'),
    message: t('wallet.noDuesMessage'),
  };
}

function DueList() {
  const { t } = useTranslation();
  const openTransfers = usePayments({ isOpen: true }).items;
  const header = (
    <>
      <WalletSummary />
      {openTransfers.length > 0 && (
        <>
          <Section title={t('wallet.awaitingConfirmation')}>
            {openTransfers.map((payment) => (
              <PaymentRow key={payment.id} payment={{ ...payment, amount: payment.transferAmount }} />
            ))}
          </Section>
          <Section title={t('wallet.view.dues')} />
        </>
      )}
    </>
  );
  return (
    <PagedList
      query={useDues({})}
      header={header}
      skeleton={<Skeleton hasBanner />}
      renderItem={(due) => <DueRow due={due} />}
      getKey={(due) => due.tripId}
      empty={describeNoDues(t)}
    />
  );
}

function InsightsBody({ children }) {
  const query = useWalletInsights();
  return (
    <QueryView query={query}>
      {(insights) => <Body onRefresh={query.refetch}>{children(insights)}</Body>}
    </QueryView>
  );
}

function CounterpartyList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderCounterparty = ({ org, receivableAmount, payableAmount, tripCount }) => (
    <CardRow
      key={org.id}
      leading={<Avatar name={org.name} />}
      title={org.name}
      subtitle={t('wallet.tripCount', { count: tripCount })}
      trailing={<DueAmount amount={receivableAmount - payableAmount} />}
      onPress={() => navigation.navigate('Counterparty', { orgId: org.id })}
    />
  );
  return (
    <InsightsBody>
      {({ counterparties }) =>
        counterparties.length > 0 ? (
          counterparties.map(renderCounterparty)
        ) : (
          <EmptyState {...describeNoDues(t)} />
        )
      }
    </InsightsBody>
  );
}

function PaymentList() {
  const { t } = useTranslation();
  const empty = {
    icon: 'wallet-outline',
    title: t('wallet.noPaymentsTitle'),
    message: t('wallet.noPaymentsMessage'),
  };
  return (
    <PagedList
      query={usePayments({})}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      empty={empty}
    />
  );
}

function Report() {
  const { t } = useTranslation();
  return (
    <InsightsBody>
      {({ ages, months }) => (
        <>
          <AgeSection title={t('wallet.receivableByAge')} ages={ages} field="receivableAmount" />
          <AgeSection title={t('wallet.payableByAge')} ages={ages} field="payableAmount" />
          <MonthlyChart months={months} />
        </>
      )}
    </InsightsBody>
  );
}

/** The wallet's segments. */
export const WALLET_VIEWS = {
  dues: DueList,
  parties: CounterpartyList,
  payments: PaymentList,
  report: Report,
};
