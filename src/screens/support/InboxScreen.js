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
          <Row>
            <Text weight="semibold" numberOfLines={1} isFlexible>
              {formatPersonName(conversation)}
            </Text>
            {conversation.unreadCount > 0 && (
              <Tag tone="info" label={t('support.unread', { count: conversation.unreadCount })} />
            )}
          </Row>
          <Text variant="caption" color="ink" numberOfLines={2}>
            {conversation.lastText ?? t('support.photo')}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {[formatAge(conversation.lastMessageAt), conversation.orgName].filter(Boolean).join(' · ')}
          </Text>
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
