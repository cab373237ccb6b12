import { useTranslation } from 'react-i18next';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { PhotosField } from '../../components/form/PhotosField';
import { TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { FormSkeleton } from '../../components/states';
import { recordPod } from '../../hooks/driving';
import { SignatureField } from './SignatureField';

const MAX_PHOTO_COUNT = 6;

function PodForm({ trip, navigation }) {
  const { t } = useTranslation();
  const { isDriver } = trip.viewer;
  const form = useApiForm({
    defaultValues: { photoUris: [], receiverName: '', signatureUri: null, remarks: '' },
    onSubmit: (values) => recordPod(trip, { ...values, remarks: omitBlank(values.remarks) }),
    onSuccess() {
      showSuccess(t(isDriver ? 'pod.delivered' : 'pod.saved'));
      navigation.goBack();
    },
  });
  // The lengths are the server's limits, applied here because a queued POD is refused only much later.
  return (
    <FormBody
      form={form}
      submitLabel={t(isDriver ? 'pod.confirmDelivery' : 'pod.save')}
      submitVariant={isDriver ? 'accent' : 'primary'}
    >
      <PhotosField
        form={form}
        name="photoUris"
        label={t('pod.photos')}
        hint={t('pod.photosHint')}
        maxCount={MAX_PHOTO_COUNT}
      />
      <TextField
        form={form}
        name="receiverName"
        label={t('pod.receiverName')}
        autoCapitalize="words"
        maxLength={120}
      />
      <SignatureField form={form} name="signatureUri" label={t('pod.signature')} />
      <TextField form={form} name="remarks" label={t('pod.remarks')} multiline maxLength={1000} isOptional />
    </FormBody>
  );
}

export function PodCaptureScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TripScreenFrame title={t('pod.title')} hasStaleNotice={false} skeleton={<FormSkeleton />}>
      {(trip) => <PodForm trip={trip} navigation={navigation} />}
    </TripScreenFrame>
  );
}
