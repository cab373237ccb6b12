import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { runMutation } from './feedback';

/** Removes the record called `name` with `mutation`, then leaves the screen. */
export function RemoveButton({ name, mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  async function removeRecord() {
    const question = {
      title: t('fleet.removeTitle', { name }),
      message: t('fleet.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await runMutation(mutation, { question, successMessage: t('fleet.removed', { name }) }))
      navigation.goBack();
  }
  return <IconButton icon="trash-outline" isPlain label={t('common.remove')} onPress={removeRecord} />;
}
