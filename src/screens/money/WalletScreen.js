import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TabScreen } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { useIsBroker } from '../../hooks/brokers';
import { usePayoutAccount, useWallet } from '../../hooks/money';
import { formatMoney } from '../../lib/money';
import { canCarryLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { WALLET_VIEWS } from './walletViews';

function WalletSummary({ navigation }) {
  const { t } = useTranslation();
  const wallet = useWallet().data;
  const isPayee = canCarryLoads(useUser());
  const isBroker = useIsBroker();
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
      {isBroker && (
        <CardRow
          icon="people-outline"
          title={t('wallet.commissions')}
          subtitle={wallet && t('wallet.commissionsDue', { amount: wallet.commissionAmount })}
          onPress={() => navigation.navigate('Commissions')}
        />
      )}
    </>
  );
}

export function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [view, setView] = useState('dues');
  const List = WALLET_VIEWS[view];
  const header = (
    <>
      <WalletSummary navigation={navigation} />
      <Segments
        options={Object.keys(WALLET_VIEWS).map((value) => ({ value, label: t(`wallet.view.${value}`) }))}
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
        <>
          <IconButton
            icon="download-outline"
            label={t('statement.title')}
            onPress={() => navigation.navigate('Statement')}
          />
          <IconButton
            icon="business-outline"
            label={t('payout.title')}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        </>
      }
    >
      <List header={header} />
    </TabScreen>
  );
}
