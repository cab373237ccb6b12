import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { SubmitButton } from '../../components/form/FormBody';
import { OptionList } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { toIndiaDate } from '../../lib/dates';
import { CONTAINER_SIZES } from '../../lib/loads';
import { parseAmount } from '../../lib/money';

// Each editor fills a filter's sheet, and passes the filter's new values to `onApply`.

const RADII_KM = [50, 100, 200];

export function SizeFilter({ onApply }) {
  const { t } = useTranslation();
  const options = CONTAINER_SIZES.map((size) => ({ value: size, label: t('units.feet', { size }) }));
  return <OptionList options={options} onChange={(containerSize) => onApply({ containerSize })} />;
}

export function DateFilter({ onApply }) {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: { pickupFrom: toIndiaDate(), pickupTo: toIndiaDate(new Date(), 1) },
    onSubmit: onApply,
  });
  const firstDate = form.watch('pickupFrom');
  return (
    <>
      <Row gap="md" align="flex-start">
        <DateField
          form={form}
          name="pickupFrom"
          label={t('market.firstDate')}
          minDate={toIndiaDate()}
          isFlexible
        />
        <DateField
          form={form}
          name="pickupTo"
          label={t('market.lastDate')}
          minDate={firstDate}
          findError={(date) => (date < firstDate ? 'range_reversed' : null)}
          isFlexible
        />
      </Row>
      <SubmitButton form={form} label={t('market.applyFilter')} />
    </>
  );
}

export function PriceFilter({ onApply }) {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: { minPrice: '', maxPrice: '' },
    onSubmit(values) {
      const [first, second] = [values.minPrice, values.maxPrice].map(
        (text) => parseAmount(text) ?? undefined,
      );
      onApply(first > second ? { minPrice: second, maxPrice: first } : { minPrice: first, maxPrice: second });
    },
  });
  return (
    <>
      <Row gap="md" align="flex-start">
        <AmountField form={form} name="minPrice" label={t('market.minPrice')} isOptional isFlexible />
        <AmountField form={form} name="maxPrice" label={t('market.maxPrice')} isOptional isFlexible />
      </Row>
      <SubmitButton form={form} label={t('market.applyFilter')} />
    </>
  );
}

export function RadiusFilter({ onApply }) {
  const { t } = useTranslation();
  const options = RADII_KM.map((distance) => ({ value: distance, label: t('market.within', { distance }) }));
  return <OptionList options={options} onChange={(radiusKm) => onApply({ radiusKm })} />;
}

export function AvailabilityFilter({ onApply }) {
  const { t } = useTranslation();
  const form = useApiForm({ defaultValues: { availableBy: toIndiaDate() }, onSubmit: onApply });
  return (
    <>
      <DateField form={form} name="availableBy" label={t('market.freeBy')} minDate={toIndiaDate()} />
      <SubmitButton form={form} label={t('market.applyFilter')} />
    </>
  );
}

export function RateFilter({ onApply }) {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: { rate: '' },
    onSubmit: ({ rate }) => onApply({ maxRatePerKm: parseAmount(rate) }),
  });
  return (
    <>
      <AmountField
        form={form}
        name="rate"
        label={t('market.maxPrice')}
        suffix={t('fleetPosts.perKm')}
        isPositive
      />
      <SubmitButton form={form} label={t('market.applyFilter')} />
    </>
  );
}
