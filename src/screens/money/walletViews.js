import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { PaymentRow } from '../../components/PaymentRow';
import { Body } from '../../components/Screen';
import { CardRow, Section } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { useDues, usePayments, useWalletInsights } from '../../hooks/money';
import { DueAmount, DueRow } from './DueRow';
import { AgeSection, MonthlyChart } from './WalletInsights';

function describeNoDues(t) {
  return {
    icon: 'checkmark-done',
    tone: 'success',
    title: t('wallet.noDuesTitle'),
    message: t('wallet.noDuesMessage'),
  };
}

function DueList({ header }) {
  const { t } = useTranslation();
  const openTransfers = usePayments({ isOpen: true }).items;
  const fullHeader = (
    <>
      {header}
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
      header={fullHeader}
      renderItem={(due) => <DueRow due={due} />}
      getKey={(due) => due.tripId}
      empty={describeNoDues(t)}
    />
  );
}

function InsightsBody({ header, children }) {
  const query = useWalletInsights();
  return (
    <Body onRefresh={query.refetch}>
      {header}
      <QueryView query={query} isInline hasStaleNotice>
        {children}
      </QueryView>
    </Body>
  );
}

function CounterpartyList({ header }) {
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
    <InsightsBody header={header}>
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

function PaymentList({ header }) {
  const { t } = useTranslation();
  const empty = {
    icon: 'wallet-outline',
    title: t('wallet.noPaymentsTitle'),
    message: t('wallet.noPaymentsMessage'),
  };
  return (
    <PagedList
      query={usePayments({})}
      header={header}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      empty={empty}
    />
  );
}

function Report({ header }) {
  const { t } = useTranslation();
  return (
    <InsightsBody header={header}>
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

/** The wallet's segments. Each scrolls under the `header` that it is given. */
export const WALLET_VIEWS = {
  dues: DueList,
  parties: CounterpartyList,
  payments: PaymentList,
  report: Report,
};
