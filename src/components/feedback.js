import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { describeError } from '../api/errors';
import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Column, Row } from './layout';

const TOAST_DURATION_MS = 3500;

const useFeedbackStore = create(() => ({ toast: null, question: null }));

/** Confirms a finished action, by a short message and by touch. */
export function showSuccess(message) {
  notificationAsync(NotificationFeedbackType.Success);
  useFeedbackStore.setState({ toast: { message, color: 'success', icon: 'checkmark-circle' } });
}

export function showError(error) {
  notificationAsync(NotificationFeedbackType.Error);
  useFeedbackStore.setState({
    toast: { message: describeError(error), color: 'error', icon: 'alert-circle' },
  });
}

export function dismissToast() {
  useFeedbackStore.setState({ toast: null });
}

/**
 * Asks before something that cannot be undone.
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} question
 * @returns {Promise<boolean>}
 */
export function askConfirmation(question) {
  return new Promise((resolve) => useFeedbackStore.setState({ question: { ...question, resolve } }));
}

/** Asks whether to lose what was typed. */
export function confirmDiscard() {
  return askConfirmation({
    title: i18next.t('common.discardTitle'),
    message: i18next.t('common.discardMessage'),
    confirmLabel: i18next.t('common.discard'),
    cancelLabel: i18next.t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Runs a mutation from a button: asks `question` first if given, then shows the result. Returns whether it succeeded. */
export async function runMutation(mutation, { input, question, successMessage }) {
  if (question && !(await askConfirmation(question))) return false;
  try {
    await mutation.mutateAsync(input);
  } catch (error) {
    showError(error);
    return false;
  }
  if (successMessage) showSuccess(successMessage);
  return true;
}

function QuestionDialog({ question }) {
  const { t } = useTranslation();
  function answer(isConfirmed) {
    useFeedbackStore.setState({ question: null });
    question.resolve(isConfirmed);
  }
  return (
    <Portal>
      <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
        <Column gap="md" role="alertdialog" aria-label={question.title} style={styles.dialogContent}>
          <Text variant="figure">{question.title}</Text>
          {question.message ? <Text color="secondary">{question.message}</Text> : null}
          <Row align="stretch" style={styles.dialogActions}>
            <Button
              flex={1}
              variant="secondary"
              label={question.cancelLabel ?? t('common.notNow')}
              onPress={() => answer(false)}
            />
            <Button
              flex={1}
              variant={question.isDestructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
          </Row>
        </Column>
      </Dialog>
    </Portal>
  );
}

export function FeedbackHost() {
  const { toast, question } = useFeedbackStore();
  const insets = useSafeAreaInsets();
  return (
    <>
      {question && <QuestionDialog question={question} />}
      {toast && (
        <Portal>
          <Snackbar
            key={toast.message}
            visible
            duration={TOAST_DURATION_MS}
            onDismiss={dismissToast}
            // At the top, clear of the footer that holds a screen's next action.
            wrapperStyle={{ top: insets.top }}
            style={[styles.toast, { backgroundColor: colors[toast.color] }]}
          >
            <Row>
              <Icon name={toast.icon} color="inverse" />
              <Text weight="medium" color="inverse" isFlexible>
                {toast.message}
              </Text>
            </Row>
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet },
  dialogContent: { marginTop: spacing.xl, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  dialogActions: { marginTop: spacing.sm },
  toast: { borderRadius: radii.control, marginHorizontal: spacing.lg, pointerEvents: 'none' },
});
