import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/Button';
import { Thumbnail } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Column } from '../../components/layout';
import { EmptyState, QueryView } from '../../components/states';
import { useMarkSupportRead, useSupportMessages } from '../../hooks/support';
import { formatMoment } from '../../lib/dates';
import { colors, radii, spacing, tones } from '../../theme';
import { Composer } from './Composer';

/** @param {{ message: import('../../api/generated/client').SupportMessage }} props */
function MessageBubble({ message, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column
      gap="xs"
      align="flex-start"
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
    >
      {message.tripId && (
        <LinkButton
          label={t('payment.viewTrip', { reference: message.tripReference })}
          onPress={() => navigation.navigate('Trip', { tripId: message.tripId })}
        />
      )}
      {message.photoUrl && <Thumbnail uri={message.photoUrl} label={t('support.photo')} size={180} />}
      {message.text && <Text selectable>{message.text}</Text>}
      <Text variant="caption">
        {[formatMoment(message.createdAt), isOwn && message.readAt && t('support.seen')]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Column>
  );
}

/** The user's own conversation, or for an admin the one with `userId`. `trip` is attached to the next message. */
export function Chat({ userId, trip }) {
  const { t } = useTranslation();
  const messages = useSupportMessages(userId);
  const { mutate: markRead } = useMarkSupportRead(userId);
  const isOwn = (message) => message.isFromSupport === Boolean(userId);
  const unreadId = messages.items.find((message) => !isOwn(message) && !message.readAt)?.id;

  useEffect(() => {
    if (unreadId) markRead();
  }, [unreadId, markRead]);

  return (
    <>
      <View style={styles.messages}>
        <QueryView query={messages}>
          {() =>
            messages.items.length === 0 ? (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('support.emptyTitle')}
                message={t('support.emptyMessage')}
              />
            ) : (
              <FlatList
                inverted
                data={messages.items}
                renderItem={({ item }) => <MessageBubble message={item} isOwn={isOwn(item)} />}
                onEndReached={() => messages.hasNextPage && messages.fetchNextPage({ cancelRefetch: false })}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
              />
            )
          }
        </QueryView>
      </View>
      <Composer userId={userId} initialTrip={trip} />
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
  list: { gap: spacing.sm, padding: spacing.lg },
  bubble: { maxWidth: '84%', padding: spacing.md, borderRadius: radii.card },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: tones.info.backgroundColor },
  otherBubble: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
});
