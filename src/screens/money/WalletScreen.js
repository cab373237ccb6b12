import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { TabScreen, Toolbar } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { useUser } from '../../session/sessionStore';
import { WALLET_VIEWS } from './walletViews';

export function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [view, setView] = useState('dues');
  const WalletView = WALLET_VIEWS[view];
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
      <Toolbar>
        <Segments
          options={Object.keys(WALLET_VIEWS).map((value) => ({ value, label: t(`wallet.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <WalletView />
    </TabScreen>
  );
}
