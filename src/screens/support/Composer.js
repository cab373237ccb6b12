import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../../api/errors';
import { IconButton } from '../../components/Button';
import { CameraSheet } from '../../components/CameraSheet';
import { Notice } from '../../components/Notice';
import { Thumbnail } from '../../components/Photo';
import { Footer } from '../../components/Screen';
import { Chip } from '../../components/choices';
import { confirmDiscard } from '../../components/feedback';
import { Input } from '../../components/form/Input';
import { omitBlank } from '../../components/form/useApiForm';
import { Column, Row } from '../../components/layout';
import { useSendSupportMessage } from '../../hooks/support';
import { colors, TOUCH_TARGET } from '../../theme';

/** A message that fails stays here, to be sent again. */
export function Composer({ userId, initialTrip }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState({ text: '', trip: initialTrip });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const sendMessage = useSendSupportMessage(userId);
  const changeDraft = (changes) => setDraft({ ...draft, ...changes });
  const isEmpty = !draft.text.trim() && !draft.photoUri;
  const navigation = useNavigation();
  usePreventRemove(!isEmpty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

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

const styles = StyleSheet.create({ spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
