import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { showError } from '../../components/feedback';
import { HeadlineCard } from '../../components/figures';
import { Tappable } from '../../components/layout';
import { Skeleton } from '../../components/states';
import { useDues, usePayInvoices } from '../../hooks/money';
import { formatMoney } from '../../lib/money';
import { DueRow } from './DueRow';

const computeUnpaidAmount = (due) => -due.amount - due.pendingAmount;
const isPayableBalance = (due) => due.kind === 'balance' && computeUnpaidAmount(due) > 0;

/** The dues between the user's org and one other. Its invoices can be paid with one transfer. */
export function CounterpartyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useDues({ counterpartyId: route.params?.orgId, limit: 100 });
  const payInvoices = usePayInvoices();
  const [excludedIds, setExcludedIds] = useState([]);
  const payable = query.items.filter(isPayableBalance);
  const selected = payable.filter((due) => !excludedIds.includes(due.tripId));
  const amount = selected.reduce((sum, due) => sum + computeUnpaidAmount(due), 0);

  function paySelected() {
    payInvoices.mutate(
      { invoiceIds: selected.map((due) => due.invoiceId), expectedAmount: amount },
      {
        onSuccess: (payment) => navigation.replace('Payment', { paymentId: payment.id }),
        onError: showError,
      },
    );
  }

  function renderDue(due) {
    if (!isPayableBalance(due)) return <DueRow due={due} title={due.tripReference} leading={null} />;
    const isSelected = selected.includes(due);
    const toggleDue = () =>
      setExcludedIds(
        isSelected ? [...excludedIds, due.tripId] : excludedIds.filter((id) => id !== due.tripId),
      );
    const checkbox = <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={24} />;
    return (
      <Tappable role="checkbox" aria-checked={isSelected} onPress={toggleDue}>
        <DueRow due={due} title={due.tripReference} leading={checkbox} onPress={undefined} />
      </Tappable>
    );
  }

  const netAmount = query.items.reduce((sum, due) => sum + due.amount, 0);
  const header = (
    <HeadlineCard
      label={t(netAmount > 0 ? 'wallet.toReceive' : 'wallet.toPay')}
      value={formatMoney(Math.abs(netAmount))}
      note={payable.length > 1 ? t('pay.severalHint') : t('wallet.tripCount', { count: query.items.length })}
    />
  );
  return (
    <Screen title={query.items[0]?.counterparty.name ?? t('wallet.view.dues')}>
      <PagedList
        query={query}
        header={query.items.length > 0 && !query.hasNextPage && header}
        skeleton={<Skeleton hasBanner />}
        renderItem={renderDue}
        getKey={(due) => due.tripId}
        empty={{ icon: 'checkmark-done', tone: 'success', title: t('wallet.noDuesTitle') }}
      />
      {payable.length > 0 && (
        <Footer>
          <Button
            label={
              selected.length > 0
                ? t('pay.submitSeveral', { count: selected.length, amount })
                : t('pay.chooseInvoices')
            }
            isDisabled={selected.length === 0}
            isPending={payInvoices.isPending}
            onPress={paySelected}
          />
        </Footer>
      )}
    </Screen>
  );
}
