import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOutboxStore } from '../outbox/outbox';
import { Notice } from './Notice';

/** Says what is waiting on this phone or was refused; nothing while all is sent. */
export function OutboxNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, isStalled } = useOutboxStore();
  const action = { label: t('outbox.view'), onPress: () => navigation.navigate('Outbox') };
  const refusedCount = items.filter((item) => item.refusalCode).length;
  const count = items.length - refusedCount;
  const isSendingFiles = items.some((item) => !item.refusalCode && item.fileNames.length > 0);
  return (
    <>
      {refusedCount > 0 && (
        <Notice tone="error" message={t('outbox.refused', { count: refusedCount })} action={action} />
      )}
      {count > 0 && isStalled && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('outbox.waiting', { count })}
          action={action}
        />
      )}
      {isSendingFiles && !isStalled && (
        <Notice icon="cloud-upload-outline" message={t('outbox.sending', { count })} action={action} />
      )}
    </>
  );
}
