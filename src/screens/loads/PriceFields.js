import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Input';
import { OptionList, SwitchField } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { parseAmount } from '../../lib/money';
import { LaneRateCard } from './LaneRateCard';

/**
 * The contracts of the shipper `orgId` that cover the lane, size and date in a load form's `values`.
 * @param {import('../../api/generated/client').Contract[]} contracts
 */
export function listFittingContracts(contracts, orgId, { origin, destination, containerSize, pickupDate }) {
  return contracts.filter(
    (contract) =>
      contract.shipperOrgId === orgId &&
      contract.origin.id === origin?.id &&
      contract.destination.id === destination?.id &&
      contract.containerSize === containerSize &&
      contract.validFrom <= pickupDate &&
      pickupDate <= contract.validTo,
  );
}

/** One of `contracts`, or else a target price for the market. `contract` is the chosen one. */
export function PriceFields({ form, contracts, contract }) {
  const { t } = useTranslation();
  const values = form.watch();
  const options = [
    ...contracts.map(({ id, provider, ratePerContainer, reference }) => ({
      value: id,
      icon: 'document-text-outline',
      label: t('contracts.bookWith', { name: provider.name }),
      note: t('contracts.bookWithNote', { amount: ratePerContainer, reference }),
    })),
    { value: null, icon: 'storefront-outline', label: t('contracts.useMarket') },
  ];
  return (
    <>
      {contracts.length > 0 && (
        <Field label={t('contracts.fits')}>
          <OptionList
            options={options}
            value={contract?.id ?? null}
            onChange={(id) => form.setValue('contractId', id)}
          />
        </Field>
      )}
      {!contract && (
        <>
          <AmountField form={form} name="targetPrice" label={t('loads.targetPrice')} isPositive />
          <LaneRateCard load={values} amount={parseAmount(values.targetPrice)} />
          <SwitchField
            form={form}
            name="broadcast"
            label={t('postLoad.broadcast')}
            hint={t('postLoad.broadcastHint')}
          />
        </>
      )}
    </>
  );
}
