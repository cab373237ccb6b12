import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { TabScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tag } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { useConversations } from '../../hooks/support';
import { formatAge } from '../../lib/dates';
import { formatPersonName } from '../account/people';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const renderConversation = (conversation) => (
    <Card onPress={() => navigation.navigate('Conversation', { userId: conversation.userId })}>
      <Row gap="md">
        <Avatar name={conversation.name} />
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={1}>
            {[formatPersonName(conversation), conversation.orgName].filter(Boolean).join(' · ')}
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
