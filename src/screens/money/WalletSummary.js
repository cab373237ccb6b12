import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { useIsBroker } from '../../hooks/brokers';
import { usePayoutAccount, useWallet } from '../../hooks/money';
import { formatMoney } from '../../lib/money';
import { canCarryLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';

export function WalletSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
