import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useConversation } from '../../hooks/support';
import { callNumber } from '../../lib/links';
import { formatPersonName } from '../account/people';
import { Chat } from './Chat';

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
  const name = conversation ? formatPersonName(conversation) : t('tabs.Inbox');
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
