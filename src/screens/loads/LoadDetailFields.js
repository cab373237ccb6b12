import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { DateField } from '../../components/form/DateField';
import { ChoiceField, StepperField, SwitchField } from '../../components/form/choiceFields';
import { AmountField, IdentifierField, PhoneField, TextField } from '../../components/form/textFields';
import { Column, Row } from '../../components/layout';
import { CardRow, Section } from '../../components/rows';

const MOVEMENTS = ['domestic', 'import', 'export'];

/** Optional fields under a row that opens them. An error in one of `fieldNames` opens them too. */
function Disclosure({ form, fieldNames, children, ...row }) {
  const [isOpened, setIsOpened] = useState(false);
  const hasError = fieldNames.some((name) => form.formState.errors[name]);
  if (hasError && !isOpened) setIsOpened(true);
  return (
    <>
      <CardRow
        {...row}
        trailing={<Icon name={isOpened ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />}
        onPress={() => setIsOpened(!isOpened)}
      />
      {/* Hidden and not unmounted, so that the fields are still validated. */}
      <Column gap="md" style={!isOpened && { display: 'none' }}>
        {children}
      </Column>
    </>
  );
}

function StopFields({ form, stop }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`stops.${stop}`)}>
      <TextField
        form={form}
        name={`${stop}.address`}
        label={t(`stops.address.${stop}`)}
        multiline
        isOptional
      />
      <TextField
        form={form}
        name={`${stop}.contactName`}
        label={t(`stops.contactName.${stop}`)}
        autoCapitalize="words"
        isOptional
      />
      <PhoneField
        form={form}
        name={`${stop}.contactPhone`}
        label={t(`stops.contactPhone.${stop}`)}
        isOptional
      />
    </Section>
  );
}

export function LoadDetailFields({ form }) {
  const { t } = useTranslation();
  const [advancePercent, movement, pickupDate] = form.watch(['advancePercent', 'movement', 'pickupDate']);
  return (
    <>
      <Disclosure
        form={form}
        fieldNames={['haltingRate']}
        icon="wallet-outline"
        title={t('postLoad.terms')}
        subtitle={t('loads.advanceShare', { percent: advancePercent })}
      >
        <Row gap="md" align="flex-start">
          <StepperField
            form={form}
            name="advancePercent"
            label={t('loads.advance')}
            min={0}
            max={100}
            step={5}
            suffix="%"
            isFlexible
          />
          <AmountField form={form} name="haltingRate" label={t('loads.haltingRate')} isOptional isFlexible />
        </Row>
      </Disclosure>
      <Disclosure
        form={form}
        fieldNames={['pickup', 'delivery']}
        icon="location-outline"
        title={t('postLoad.addresses')}
        subtitle={t('postLoad.addressesNote')}
      >
        <StopFields form={form} stop="pickup" />
        <StopFields form={form} stop="delivery" />
      </Disclosure>
      <Disclosure
        form={form}
        fieldNames={['shippingLine', 'shipmentReference', 'emptyReturnDepot', 'emptyReturnDate']}
        icon="boat-outline"
        title={t('postLoad.shipment')}
        subtitle={t(`movement.${movement}`)}
      >
        <ChoiceField
          form={form}
          name="movement"
          label={t('loads.movement')}
          options={MOVEMENTS.map((value) => ({ value, label: t(`movement.${value}`) }))}
        />
        <TextField form={form} name="shippingLine" label={t('loads.shippingLine')} isOptional />
        <IdentifierField
          form={form}
          name="shipmentReference"
          label={t('loads.shipmentReference')}
          isOptional
        />
        <TextField form={form} name="emptyReturnDepot" label={t('loads.emptyReturnDepot')} isOptional />
        <DateField
          form={form}
          name="emptyReturnDate"
          label={t('loads.emptyReturnDate')}
          minDate={pickupDate}
          isOptional
        />
        <SwitchField form={form} name="isHighCube" label={t('loads.highCube')} />
      </Disclosure>
    </>
  );
}
