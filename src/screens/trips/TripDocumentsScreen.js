import { useTranslation } from 'react-i18next';
import { Body } from '../../components/Screen';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { showSuccess } from '../../components/feedback';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { IdentifierField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { RowGroup, ValueRow } from '../../components/rows';
import { useSaveTripDocuments } from '../../hooks/trips';
import { toIndiaDate, toIndiaInstant } from '../../lib/dates';
import { DOCUMENT_NAMES } from '../../lib/trips';

function DocumentsForm({ trip, navigation }) {
  const { t } = useTranslation();
  const saveDocuments = useSaveTripDocuments(trip.id);
  const form = useApiForm({
    defaultValues: {
      ...Object.fromEntries(DOCUMENT_NAMES.map((name) => [name, trip[name] ?? ''])),
      ewayBillExpiresAt: trip.ewayBillExpiresAt && toIndiaDate(trip.ewayBillExpiresAt),
    },
    onSubmit: (values) =>
      saveDocuments.mutateAsync({
        ...Object.fromEntries(DOCUMENT_NAMES.map((name) => [name, omitBlank(values[name])])),
        // An e-way bill is valid until the end of its last day.
        ewayBillExpiresAt:
          values.ewayBillExpiresAt && toIndiaInstant(values.ewayBillExpiresAt, '23:59').toISOString(),
      }),
    onSuccess() {
      showSuccess(t('documents.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormBody form={form} submitLabel={t('common.save')}>
      {DOCUMENT_NAMES.map((name) => (
        <IdentifierField
          key={name}
          form={form}
          name={name}
          label={t(`documents.${name}`)}
          inputMode={name === 'ewayBillNo' ? 'numeric' : 'text'}
          isOptional
        />
      ))}
      <DateField form={form} name="ewayBillExpiresAt" label={t('documents.ewayBillExpiry')} isOptional />
    </FormBody>
  );
}

function DocumentList({ trip }) {
  const { t } = useTranslation();
  return (
    <Body>
      <RowGroup>
        {DOCUMENT_NAMES.map((name) => (
          <ValueRow key={name} label={t(`documents.${name}`)} value={trip[name] ?? t('common.none')} />
        ))}
      </RowGroup>
    </Body>
  );
}

export function TripDocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const isEditable = ({ status, viewer }) =>
    !['closed', 'cancelled'].includes(status) && (viewer.isShipper || viewer.isProvider || viewer.isDriver);
  return (
    <TripScreenFrame title={t('documents.title')} isFreshRequired>
      {(trip) =>
        isEditable(trip) ? (
          <DocumentsForm trip={trip} navigation={navigation} />
        ) : (
          <DocumentList trip={trip} />
        )
      }
    </TripScreenFrame>
  );
}
