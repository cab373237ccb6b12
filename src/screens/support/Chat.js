import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { describeError } from '../../api/errors';
import { IconButton, LinkButton } from '../../components/Button';
import { CameraSheet } from '../../components/CameraSheet';
import { Notice } from '../../components/Notice';
import { Thumbnail } from '../../components/Photo';
import { Footer } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Chip } from '../../components/choices';
import { Input } from '../../components/form/Input';
import { omitBlank } from '../../components/form/useApiForm';
import { Column, Row } from '../../components/layout';
import { EmptyState, QueryView } from '../../components/states';
import { useMarkSupportRead, useSendSupportMessage, useSupportMessages } from '../../hooks/support';
import { formatMoment } from '../../lib/dates';
import { colors, radii, spacing, tones, TOUCH_TARGET } from '../../theme';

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

/** A message that fails stays here, to be sent again. */
function Composer({ userId, initialTrip }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState({ text: '', trip: initialTrip });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const sendMessage = useSendSupportMessage(userId);
  const changeDraft = (changes) => setDraft({ ...draft, ...changes });
  const isEmpty = !draft.text.trim() && !draft.photoUri;

  function sendDraft() {
    if (isEmpty) return;
    // Whatever was typed while the message was on its way stays in the box.
    const onSuccess = () =>
      setDraft(({ text }) => ({ text: text.startsWith(draft.text) ? text.slice(draft.text.length) : text }));
    sendMessage.mutate(
      { text: omitBlank(draft.text), photoUri: draft.photoUri, tripId: draft.trip?.id },
      { onSuccess },
    );
  }

  function attachPhoto(photoUri) {
    setIsCameraOpen(false);
    changeDraft({ photoUri });
  }

  return (
    <Footer>
      {sendMessage.isError && <Notice tone="error" message={describeError(sendMessage.error)} />}
      {(draft.trip || draft.photoUri) && (
        <Row>
          {draft.photoUri && <Thumbnail uri={draft.photoUri} label={t('support.photo')} size={40} />}
          {draft.photoUri && (
            <Chip
              label={t('camera.removePhoto')}
              icon="close"
              onPress={() => changeDraft({ photoUri: undefined })}
            />
          )}
          {draft.trip && (
            <Chip
              label={t('payment.viewTrip', { reference: draft.trip.reference })}
              icon="close"
              onPress={() => changeDraft({ trip: undefined })}
            />
          )}
        </Row>
      )}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="camera-outline"
          isPlain
          label={t('camera.addPhoto')}
          onPress={() => setIsCameraOpen(true)}
        />
        <Column isFlexible>
          <Input
            aria-label={t('support.message')}
            placeholder={t('support.message')}
            autoCorrect
            maxLength={1000}
            returnKeyType="send"
            submitBehavior="submit"
            value={draft.text}
            onChangeText={(text) => changeDraft({ text })}
            onSubmitEditing={() => sendMessage.isPending || sendDraft()}
          />
        </Column>
        {sendMessage.isPending ? (
          <ActivityIndicator color={colors.accent} style={styles.spinner} />
        ) : (
          <IconButton
            icon="send"
            isPlain
            color={isEmpty ? 'secondary' : 'accent'}
            label={t('common.send')}
            onPress={sendDraft}
          />
        )}
      </Row>
      {isCameraOpen && (
        <CameraSheet
          title={t('camera.addPhoto')}
          onCapture={attachPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Footer>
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
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
