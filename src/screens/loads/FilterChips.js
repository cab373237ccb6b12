import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { Chip, ChipScroller } from '../../components/choices';
import { DateField } from '../../components/form/DateField';
import { SubmitButton } from '../../components/form/FormBody';
import { OptionList } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { formatDay, toIndiaDate } from '../../lib/dates';
import { CONTAINER_SIZES } from '../../lib/loads';
import { formatMoney, parseAmount } from '../../lib/money';

const RADII_KM = [50, 100, 200];

function SizeFilter({ onApply }) {
  const { t } = useTranslation();
  const options = CONTAINER_SIZES.map((size) => ({ value: size, label: t('units.feet', { size }) }));
  return <OptionList options={options} onChange={(containerSize) => onApply({ containerSize })} />;
}

function DateFilter({ onApply }) {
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

function PriceFilter({ onApply }) {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: { minPrice: '', maxPrice: '' },
    onSubmit: ({ minPrice, maxPrice }) =>
      onApply({ minPrice: parseAmount(minPrice) ?? undefined, maxPrice: parseAmount(maxPrice) ?? undefined }),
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

function RadiusFilter({ onApply }) {
  const { t } = useTranslation();
  const options = RADII_KM.map((distance) => ({ value: distance, label: t('market.within', { distance }) }));
  return <OptionList options={options} onChange={(radiusKm) => onApply({ radiusKm })} />;
}

function AvailabilityFilter({ onApply }) {
  const { t } = useTranslation();
  const form = useApiForm({ defaultValues: { availableBy: toIndiaDate() }, onSubmit: onApply });
  return (
    <>
      <DateField form={form} name="availableBy" label={t('market.freeBy')} minDate={toIndiaDate()} />
      <SubmitButton form={form} label={t('market.applyFilter')} />
    </>
  );
}

function RateFilter({ onApply }) {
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

function describePriceRange(t, { minPrice, maxPrice }) {
  if (minPrice && maxPrice) return `${formatMoney(minPrice)} – ${formatMoney(maxPrice)}`;
  if (minPrice) return t('market.priceFrom', { amount: minPrice });
  return maxPrice && t('market.priceUpTo', { amount: maxPrice });
}

/** `describe` returns the chip's text while the filter is set. */
const FILTERS = {
  size: {
    Editor: SizeFilter,
    keys: ['containerSize'],
    describe: (t, { containerSize }) => containerSize && t('units.feet', { size: containerSize }),
  },
  date: {
    Editor: DateFilter,
    keys: ['pickupFrom', 'pickupTo'],
    describe: (_, { pickupFrom, pickupTo }) =>
      pickupFrom && [...new Set([pickupFrom, pickupTo])].map(formatDay).join(' – '),
  },
  price: { Editor: PriceFilter, keys: ['minPrice', 'maxPrice'], describe: describePriceRange },
  radius: {
    Editor: RadiusFilter,
    keys: ['radiusKm'],
    describe: (t, { radiusKm }) => radiusKm && t('market.within', { distance: radiusKm }),
  },
  availability: {
    Editor: AvailabilityFilter,
    keys: ['availableBy'],
    describe: (_, { availableBy }) => availableBy && formatDay(availableBy),
  },
  rate: {
    Editor: RateFilter,
    keys: ['maxRatePerKm'],
    describe: (t, { maxRatePerKm }) => describePriceRange(t, { maxPrice: maxRatePerKm }),
  },
};

/** A chip a filter: pressing one opens its sheet, or clears it if it is set. `children` are further chips. */
export function FilterChips({ filter, names, onChange, children }) {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState(null);
  const Editor = FILTERS[openName]?.Editor;

  function applyFilter(changes) {
    setOpenName(null);
    onChange(changes);
  }

  function renderChip(name) {
    const { keys, describe } = FILTERS[name];
    const text = describe(t, filter);
    const clearFilter = () => onChange(Object.fromEntries(keys.map((key) => [key, undefined])));
    return text ? (
      <Chip key={name} label={text} icon="close" isSelected onPress={clearFilter} />
    ) : (
      <Chip
        key={name}
        label={t(`market.filter.${name}`)}
        icon="chevron-down"
        onPress={() => setOpenName(name)}
      />
    );
  }

  return (
    <ChipScroller>
      {names.map(renderChip)}
      {children}
      {Editor && (
        <Sheet title={t(`market.filter.${openName}`)} onClose={() => setOpenName(null)}>
          <Editor onApply={applyFilter} />
        </Sheet>
      )}
    </ChipScroller>
  );
}
