import { useTranslation } from 'react-i18next';
import { CONTAINER_TYPES } from '../../lib/loads';
import { ContainerSizeField } from './ContainerSizeField';
import { ChoiceField, SwitchField } from './choiceFields';
import { IdentifierField, TextField } from './textFields';
import { omitBlank } from './useApiForm';

/** The form values for a container's details, which may be partial or absent. */
export function toDetailValues(details) {
  return {
    size: details?.size ?? 40,
    type: details?.type ?? 'dry',
    shippingLine: details?.shippingLine ?? '',
    customer: details?.customer ?? '',
    cargoType: details?.cargoType ?? '',
    isLaden: details?.isLaden ?? true,
    billOfLading: details?.billOfLading ?? '',
  };
}

/** @returns {import('../../api/generated/client').ContainerDetails} */
export function toDetailInput(values) {
  return { ...values, billOfLading: omitBlank(values.billOfLading) };
}

/** Holds the values of `toDetailValues`, with `prefix` before each name. */
export function ContainerDetailFields({ form, prefix = '' }) {
  const { t } = useTranslation();
  const bindField = (name) => ({ form, name: prefix + name, label: t(`container.${name}`) });
  return (
    <>
      <ContainerSizeField {...bindField('size')} />
      <ChoiceField
        {...bindField('type')}
        options={CONTAINER_TYPES.map((value) => ({ value, label: t(`containerType.${value}`) }))}
      />
      <TextField {...bindField('shippingLine')} autoCapitalize="words" />
      <TextField {...bindField('customer')} autoCapitalize="words" />
      <TextField {...bindField('cargoType')} />
      <IdentifierField {...bindField('billOfLading')} hint={t('common.optional')} isOptional />
      <SwitchField {...bindField('isLaden')} hint={t('container.ladenHint')} />
    </>
  );
}
