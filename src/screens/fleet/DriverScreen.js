import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RemoveButton } from '../../components/RemoveButton';
import { Screen } from '../../components/Screen';
import { showError, showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { IdentifierField, PhoneField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { ListRow, RowGroup } from '../../components/rows';
import { QueryView } from '../../components/states';
import { useDrivers, useRemoveDriver, useSaveDriver } from '../../hooks/fleet';
import { formatPhone } from '../../lib/identifiers';
import { callNumber } from '../../lib/links';

/** @param {{ driver?: import('../../api/generated/client').Driver }} props */
function DriverForm({ driver, navigation }) {
  const { t } = useTranslation();
  const saveDriver = useSaveDriver(driver?.id);
  const form = useApiForm({
    defaultValues: { name: driver?.name ?? '', phone: '', licenseNo: driver?.licenseNo ?? '' },
    onSubmit: saveDriver.mutateAsync,
    onSuccess({ name }) {
      showSuccess(t(driver ? 'fleet.saved' : 'fleet.driverInvited', { name }));
      navigation.goBack();
    },
  });
  return (
    <FormBody form={form} submitLabel={t(driver ? 'common.save' : 'fleet.inviteDriver')}>
      {driver?.isLinked === false && <Notice tone="warning" message={t('fleet.notAccepted')} />}
      <TextField form={form} name="name" label={t('fleet.driverName')} autoCapitalize="words" />
      {!driver && (
        <PhoneField
          form={form}
          name="phone"
          label={t('common.mobileNumber')}
          hint={t('fleet.driverPhoneHint')}
        />
      )}
      <IdentifierField form={form} name="licenseNo" label={t('fleet.licence')} />
      {driver && (
        <RowGroup>
          <ListRow
            icon="call-outline"
            title={t('common.call', { name: driver.name })}
            subtitle={formatPhone(driver.phone)}
            onPress={() => callNumber(driver.phone).catch(() => showError({ code: 'no_app_for_link' }))}
          />
          <ListRow
            icon="person-circle-outline"
            title={t('face.title')}
            subtitle={t(driver.facePhotoUrl ? 'face.enrolled' : 'face.notEnrolled')}
            onPress={() => navigation.navigate('Face', { driverId: driver.id })}
          />
        </RowGroup>
      )}
    </FormBody>
  );
}

export function DriverScreen({ navigation, route }) {
  const { t } = useTranslation();
  const driverId = route.params?.driverId;
  const drivers = useDrivers({ enabled: Boolean(driverId) });
  const driver = drivers.data?.find(({ id }) => id === driverId);
  const removeDriver = useRemoveDriver(driverId);
  const renderForm = () => <DriverForm key={driver?.id} driver={driver} navigation={navigation} />;
  return (
    <Screen
      title={t(driverId ? 'fleet.driver' : 'fleet.addDriver')}
      actions={driver && <RemoveButton name={driver.name} mutation={removeDriver} />}
    >
      {driverId ? (
        <QueryView query={drivers} isFreshRequired>
          {renderForm}
        </QueryView>
      ) : (
        renderForm()
      )}
    </Screen>
  );
}
