import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { WithYard } from '../../components/WithYard';
import { toDetailValues } from '../../components/form/ContainerDetailFields';
import { FormBody } from '../../components/form/FormBody';
import { IdentifierField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { FormSkeleton } from '../../components/states';
import { useCreateWalkIn } from '../../hooks/gate';
import { formatPlate } from '../../lib/identifiers';
import { PurposeFields, toPurposeInput } from './bookingFields';

function WalkInForm({ yardId, plate, plateScanId, navigation }) {
  const { t } = useTranslation();
  const createWalkIn = useCreateWalkIn(yardId);
  const form = useApiForm({
    defaultValues: {
      plate: plate ? formatPlate(plate) : '',
      driverName: '',
      appointmentType: 'drop',
      containerNo: '',
      container: toDetailValues(),
    },
    onSubmit: (values) =>
      createWalkIn.mutateAsync({
        plate: values.plate,
        driverName: values.driverName,
        ...toPurposeInput(values),
      }),
    onSuccess: ({ id }) =>
      navigation.replace('GateCheck', { appointmentId: id, direction: 'entry', plateScanId }),
  });
  return (
    <FormBody form={form} submitLabel={t('gate.continueToChecks')}>
      {plate && <Notice tone="warning" message={t('gate.noAppointmentFor', { plate: formatPlate(plate) })} />}
      <IdentifierField form={form} name="plate" label={t('check.plate')} />
      <TextField form={form} name="driverName" label={t('fleet.driverName')} autoCapitalize="words" />
      <PurposeFields form={form} />
    </FormBody>
  );
}

/** `plate` and `plateScanId` come from a scan that matched no appointment. */
export function WalkInScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('gate.walkIn')}>
      <WithYard skeleton={<FormSkeleton />}>
        {(yard) => <WalkInForm yardId={yard.id} {...route.params} navigation={navigation} />}
      </WithYard>
    </Screen>
  );
}
