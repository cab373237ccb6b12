import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Body, Screen, TabScreen } from '../../components/Screen';
import { showError } from '../../components/feedback';
import { Tag } from '../../components/labels';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { useSupport } from '../../hooks/support';
import { formatPhone } from '../../lib/identifiers';
import { callNumber } from '../../lib/links';
import { hasAnyRole } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';

/** Each topic under `help`, with the roles that see it. */
const HELP_TOPICS = {
  noBids: ['shipper', 'broker'],
  advance: ['shipper', 'fleet_provider', 'broker'],
  findLoads: ['fleet_provider', 'broker'],
  dispute: ['shipper', 'fleet_provider', 'broker'],
  commission: ['broker'],
  verification: ['org_owner'],
  offline: ['driver'],
  location: ['driver'],
  wrongStep: ['driver'],
  override: ['gate_operator'],
  stock: ['yard_operator'],
};

function HelpTopics() {
  const { t } = useTranslation();
  const user = useUser();
  const [openTopic, setOpenTopic] = useState(null);
  const topics = Object.keys(HELP_TOPICS).filter((topic) => hasAnyRole(user, ...HELP_TOPICS[topic]));
  if (topics.length === 0) return null;
  return (
    <Section title={t('support.helpTitle')}>
      <RowGroup>
        {topics.map((topic) => (
          <ListRow
            key={topic}
            title={t(`help.${topic}.question`)}
            subtitle={topic === openTopic && t(`help.${topic}.answer`)}
            trailing={
              <Icon name={topic === openTopic ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
            }
            onPress={() => setOpenTopic(topic === openTopic ? null : topic)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SupportBody() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSupport();
  const { phone, messagingUrl, unreadCount } = query.data ?? {};
  const reportMissingApp = () => showError({ code: 'no_app_for_link' });
  return (
    <Body onRefresh={query.refetch}>
      <RowGroup>
        <ListRow
          icon="chatbubbles-outline"
          tone="info"
          title={t('support.chat')}
          subtitle={t('support.chatNote')}
          trailing={
            unreadCount > 0 ? (
              <Tag tone="info" label={t('support.unread', { count: unreadCount })} />
            ) : undefined
          }
          onPress={() => navigation.navigate('SupportChat')}
        />
        {phone && (
          <ListRow
            icon="call-outline"
            title={t('support.call')}
            subtitle={formatPhone(phone)}
            onPress={() => callNumber(phone).catch(reportMissingApp)}
          />
        )}
        {messagingUrl && (
          <ListRow
            icon="paper-plane-outline"
            title={t('support.messagingApp')}
            onPress={() => openURL(messagingUrl).catch(reportMissingApp)}
          />
        )}
      </RowGroup>
      <HelpTopics />
    </Body>
  );
}

export function SupportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Help')}>
      <SupportBody />
    </Screen>
  );
}

export function SupportTabScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen eyebrow={t('common.appName')} title={t('tabs.Help')}>
      <SupportBody />
    </TabScreen>
  );
}
