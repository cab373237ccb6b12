import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { CityField, SelectField } from '../../components/form/choiceFields';
import { NumberField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { QueryView } from '../../components/states';
import { switchYard, useSaveYard, useYards } from '../../hooks/yards';
import { parseDecimal } from '../../lib/money';
import { formatHour, formatOpeningHours } from '../../lib/yard';

function listHourOptions(firstHour) {
  return Array.from({ length: 24 }, (_, index) => ({
    value: firstHour + index,
    label: formatHour(firstHour + index),
  }));
}

/** @param {{ yard?: import('../../api/generated/client').Yard }} props */
function YardForm({ yard, navigation }) {
  const { t } = useTranslation();
  const saveYard = useSaveYard(yard?.id);
  const form = useApiForm({
    defaultValues: {
      name: yard?.name ?? '',
      city: yard?.city ?? null,
      openingHour: yard?.openingHour ?? 0,
      closingHour: yard?.closingHour ?? 24,
      slotCapacity: String(yard?.slotCapacity ?? 20),
    },
    fieldNames: { cityId: 'city' },
    onSubmit: ({ city, slotCapacity, ...values }) =>
      saveYard.mutateAsync({ ...values, cityId: city.id, slotCapacity: parseDecimal(slotCapacity) }),
    onSuccess({ id, name }) {
      switchYard(id);
      showSuccess(t('fleet.saved', { name }));
      if (yard) navigation.goBack();
      else navigation.replace('Block');
    },
  });
  return (
    <FormBody form={form} submitLabel={t(yard ? 'common.saveChanges' : 'yard.saveAndAddBlock')}>
      <TextField form={form} name="name" label={t('yard.name')} autoCapitalize="words" />
      <CityField form={form} name="city" label={t('yard.city')} />
      <Section title={t('yard.gateHours')}>
        <Row align="flex-start">
          <SelectField
            form={form}
            name="openingHour"
            label={t('yard.opens')}
            options={listHourOptions(0)}
            isFlexible
          />
          <SelectField
            form={form}
            name="closingHour"
            label={t('yard.closes')}
            options={listHourOptions(1)}
            isFlexible
          />
        </Row>
        <Text variant="caption">{formatOpeningHours(form.watch())}</Text>
        <NumberField
          form={form}
          name="slotCapacity"
          label={t('yard.slotCapacity')}
          hint={t('yard.slotCapacityHint')}
          inputMode="numeric"
        />
      </Section>
    </FormBody>
  );
}

export function YardSetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const yardId = route.params?.yardId;
  return (
    <Screen title={t(yardId ? 'yard.settings' : 'yard.setUp')}>
      <QueryView query={useYards()} isFreshRequired>
        {(yards) => <YardForm yard={yards.find(({ id }) => id === yardId)} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
