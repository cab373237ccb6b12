import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { Tag } from '../../components/labels';
import { CardRow } from '../../components/rows';
import { useEndSession, useSessions } from '../../hooks/settings';
import { formatAge } from '../../lib/dates';

export function DevicesScreen() {
  const { t } = useTranslation();
  const endSession = useEndSession();

  function renderDevice({ id, deviceName, lastUsedAt, isCurrent }) {
    const name = deviceName ?? t('settings.unknownDevice');
    const question = {
      title: t('settings.signOutDevice', { name }),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    };
    return (
      <CardRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={t('settings.lastUsed', { age: formatAge(lastUsedAt) })}
        trailing={
          isCurrent ? (
            <Tag tone="success" label={t('settings.thisDevice')} />
          ) : (
            <IconButton
              icon="log-out-outline"
              isPlain
              color="error"
              label={t('account.signOut')}
              onPress={() => runMutation(endSession, { input: id, question })}
            />
          )
        }
      />
    );
  }

  return (
    <Screen title={t('settings.devices')}>
      <PagedList
        query={useSessions()}
        renderItem={renderDevice}
        empty={{ icon: 'phone-portrait-outline', title: t('errors.unauthenticated') }}
      />
    </Screen>
  );
}
