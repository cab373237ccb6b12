import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen, Toolbar } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { runMutation } from '../../components/feedback';
import { CardRow } from '../../components/rows';
import { getDevice } from '../../device/currentDevice';
import { useApiKeys, useRevokeApiKey, useWebhooks } from '../../hooks/partners';
import { formatAge } from '../../lib/dates';
import { ApiKeySheet, WebhookSheet } from './creationSheets';

function ApiKeyList() {
  const { t } = useTranslation();
  const revokeKey = useRevokeApiKey();

  function renderKey({ id, name, tokenSuffix, scopes, lastUsedAt }) {
    const question = {
      title: t('partners.revokeQuestion', { name }),
      message: t('partners.revokeMessage'),
      confirmLabel: t('partners.revoke'),
      isDestructive: true,
    };
    const use = lastUsedAt ? t('settings.lastUsed', { age: formatAge(lastUsedAt) }) : t('partners.neverUsed');
    return (
      <CardRow
        icon="key-outline"
        title={name}
        subtitle={`…${tokenSuffix} · ${use}\n${scopes.join(', ')}`}
        trailing={
          <IconButton
            icon="trash-outline"
            isPlain
            label={t('partners.revoke')}
            onPress={() => runMutation(revokeKey, { input: id, question })}
          />
        }
      />
    );
  }

  return (
    <PagedList
      query={useApiKeys()}
      renderItem={renderKey}
      empty={{ icon: 'key-outline', title: t('partners.noKeysTitle'), message: t('partners.noKeysMessage') }}
    />
  );
}

function WebhookList({ navigation }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useWebhooks()}
      renderItem={({ id, url }) => (
        <CardRow
          icon="git-network-outline"
          title={url}
          subtitle={t('partners.deliveries')}
          onPress={() => navigation.navigate('Webhook', { webhookId: id })}
        />
      )}
      empty={{
        icon: 'git-network-outline',
        title: t('partners.noWebhooksTitle'),
        message: t('partners.noWebhooksMessage'),
      }}
    />
  );
}

const VIEWS = {
  keys: { List: ApiKeyList, CreationSheet: ApiKeySheet, addLabel: 'partners.addKey' },
  webhooks: { List: WebhookList, CreationSheet: WebhookSheet, addLabel: 'partners.addWebhook' },
};

export function PartnerAccessScreen({ navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('keys');
  const [isAdding, setIsAdding] = useState(false);
  const { List, CreationSheet, addLabel } = VIEWS[view];
  return (
    <Screen
      title={t('accountLinks.PartnerAccess')}
      actions={
        <IconButton
          icon="book-outline"
          isPlain
          label={t('partners.reference')}
          onPress={() => openURL(`${getDevice().apiUrl}/docs`)}
        />
      }
    >
      <Toolbar>
        <Segments
          options={Object.keys(VIEWS).map((value) => ({ value, label: t(`partners.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <List navigation={navigation} />
      <Footer>
        <Button icon="add" label={t(addLabel)} onPress={() => setIsAdding(true)} />
      </Footer>
      {isAdding && <CreationSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
