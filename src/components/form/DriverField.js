import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDrivers } from '../../hooks/fleet';
import { formatPhone } from '../../lib/identifiers';
import { SelectField } from './choiceFields';

/** Holds `driverId`, one of the org's drivers. With `isOptional` it may be null. */
export function DriverField({ form, label, isOptional }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drivers = useDrivers().data;
  const options = (drivers ?? []).map(({ id, name, phone, isBusy }) => ({
    value: id,
    label: name,
    note: formatPhone(phone) + (isBusy ? ` · ${t('fleet.busy')}` : ''),
  }));
  return (
    <SelectField
      form={form}
      name="driverId"
      label={label}
      options={isOptional ? [...options, { value: null, label: t('fleet.noDriver') }] : options}
      addAction={drivers && { label: t('fleet.addDriver'), onPress: () => navigation.navigate('Driver') }}
      isOptional={isOptional}
    />
  );
}
