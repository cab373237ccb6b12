import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components/Button';
import { Body, TabScreen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { EmptyState } from '../../components/states';
import { signOut } from '../../hooks/account';
import { useRestoreAccount } from '../../hooks/settings';
import { toIndiaDate } from '../../lib/dates';
import { formatPhone } from '../../lib/identifiers';
import { useUser } from '../../session/sessionStore';

const RESTORE_DAY_COUNT = 30;

/** The frame of an account that cannot open its tabs. */
function HoldScreen({ children }) {
  const { t } = useTranslation();
  return (
    <TabScreen
      eyebrow={formatPhone(useUser().phone)}
      title={t('tabs.Account')}
      actions={<LinkButton label={t('account.signOut')} onPress={signOut} />}
    >
      <Body>{children}</Body>
    </TabScreen>
  );
}

/** All that an account awaiting deletion can open. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const { deletionRequestedAt } = useUser();
  const restoreAccount = useRestoreAccount();
  const action = {
    label: t('deletion.restore'),
    isPending: restoreAccount.isPending,
    onPress: () => runMutation(restoreAccount, { successMessage: t('deletion.restored') }),
  };
  return (
    <HoldScreen>
      <EmptyState
        icon="eye-off-outline"
        tone="warning"
        title={t('deletion.hiddenTitle')}
        action={action}
        message={t('deletion.hiddenMessage', {
          date: toIndiaDate(deletionRequestedAt ?? undefined, RESTORE_DAY_COUNT),
        })}
      />
    </HoldScreen>
  );
}

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const { org } = useUser();
  return (
    <HoldScreen>
      <EmptyState
        icon="ban-outline"
        tone="error"
        title={t('company.suspended', { name: org?.name })}
        message={org?.suspensionReason}
        action={{ label: t('support.chat'), onPress: () => navigation.navigate('SupportChat') }}
      >
        <Button
          variant="secondary"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </EmptyState>
    </HoldScreen>
  );
}
