import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Screen, TabScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tag } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { useConversation, useConversations } from '../../hooks/support';
import { formatAge } from '../../lib/dates';
import { formatPhone } from '../../lib/identifiers';
import { callNumber } from '../../lib/links';
import { Chat } from './Chat';

/** @param {import('../../api/generated/client').Conversation} conversation */
const getDisplayName = ({ name, phone }) => name || formatPhone(phone);

export function SupportChatScreen({ route }) {
  const { t } = useTranslation();
  const { tripId, reference } = route.params ?? {};
  return (
    <Screen title={t('support.chatTitle')}>
      <Chat trip={tripId && { id: tripId, reference }} />
    </Screen>
  );
}

export function ConversationScreen({ route }) {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  const conversation = useConversation(userId).data;
  const name = conversation ? getDisplayName(conversation) : t('tabs.Inbox');
  return (
    <Screen
      title={name}
      subtitle={conversation?.orgName}
      actions={
        conversation && (
          <IconButton
            icon="call-outline"
            isPlain
            label={t('common.call', { name })}
            onPress={() => callNumber(conversation.phone)}
          />
        )
      }
    >
      <Chat userId={userId} />
    </Screen>
  );
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const renderConversation = (conversation) => (
    <Card onPress={() => navigation.navigate('Conversation', { userId: conversation.userId })}>
      <Row gap="md">
        <Avatar name={conversation.name} />
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={1}>
            {[getDisplayName(conversation), conversation.orgName].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {conversation.lastText ?? t('support.photo')}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="caption">{formatAge(conversation.lastMessageAt)}</Text>
          {conversation.unreadCount > 0 && (
            <Tag tone="info" label={t('support.unread', { count: conversation.unreadCount })} />
          )}
        </Column>
      </Row>
    </Card>
  );
  return (
    <TabScreen eyebrow={t('workspace.admin')} title={t('tabs.Inbox')}>
      <PagedList
        query={useConversations()}
        renderItem={renderConversation}
        getKey={(conversation) => conversation.userId}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('support.emptyInboxTitle'),
          message: t('support.emptyInboxMessage'),
        }}
      />
    </TabScreen>
  );
}
