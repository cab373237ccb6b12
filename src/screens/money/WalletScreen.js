import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { PaymentRow } from '../../components/PaymentRow';
import { TabScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Segments } from '../../components/choices';
import { FigureTile } from '../../components/figures';
import { Column, Row } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { useDues, usePayments, usePayoutAccount, useWallet } from '../../hooks/money';
import { formatLane } from '../../lib/labels';
import { formatMoney } from '../../lib/money';
import { canCarryLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';

function WalletSummary({ navigation }) {
  const { t } = useTranslation();
  const wallet = useWallet().data;
  const isPayee = canCarryLoads(useUser());
  const lacksAccount = usePayoutAccount({ enabled: isPayee }).data?.account === null;
  const describe = (amount, count) =>
    wallet ? { value: formatMoney(amount), note: t('wallet.tripCount', { count }) } : { value: '–' };
  return (
    <>
      {isPayee && lacksAccount && (
        <Notice
          tone="warning"
          message={t('wallet.noPayoutAccount')}
          action={{ label: t('common.add'), onPress: () => navigation.navigate('PayoutAccount') }}
        />
      )}
      <Row gap="md" align="stretch">
        <FigureTile
          label={t('wallet.toReceive')}
          icon="arrow-down"
          {...describe(wallet?.receivableAmount, wallet?.receivableCount)}
        />
        <FigureTile
          label={t('wallet.toPay')}
          icon="arrow-up"
          {...describe(wallet?.payableAmount, wallet?.payableCount)}
        />
      </Row>
    </>
  );
}

function DueList({ header, navigation }) {
  const { t } = useTranslation();
  const renderDue = (due) => (
    <CardRow
      leading={<Avatar name={due.counterparty.name} />}
      title={due.counterparty.name}
      subtitle={`${t(`paymentKind.${due.isRefund ? 'refund' : due.hasApprovedInvoice ? 'balance' : 'advance'}`)} · ${formatLane(due)}`}
      trailing={
        <Column align="flex-end">
          <Text weight="bold">{formatMoney(Math.abs(due.amount))}</Text>
          <Text variant="caption">{t(due.amount > 0 ? 'wallet.toReceive' : 'wallet.toPay')}</Text>
        </Column>
      }
      onPress={() => navigation.navigate(due.hasApprovedInvoice ? 'Invoice' : 'Trip', { tripId: due.tripId })}
    />
  );
  const empty = {
    icon: 'checkmark-done',
    tone: 'success',
    title: t('wallet.noDuesTitle'),
    message: t('wallet.noDuesMessage'),
  };
  return (
    <PagedList
      query={useDues()}
      header={header}
      renderItem={renderDue}
      getKey={(due) => due.tripId}
      empty={empty}
    />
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

export function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [view, setView] = useState('dues');
  const List = view === 'dues' ? DueList : PaymentList;
  const header = (
    <>
      <WalletSummary navigation={navigation} />
      <Segments
        options={['dues', 'payments'].map((value) => ({ value, label: t(`wallet.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <TabScreen
      eyebrow={user.org?.name}
      title={t('tabs.Wallet')}
      actions={
        <IconButton
          icon="business-outline"
          label={t('payout.title')}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      }
    >
      <List header={header} navigation={navigation} />
    </TabScreen>
  );
}
