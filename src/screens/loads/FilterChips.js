import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { Chip, ChipScroller } from '../../components/choices';
import { formatDay } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import {
  AvailabilityFilter,
  DateFilter,
  PriceFilter,
  RadiusFilter,
  RateFilter,
  SizeFilter,
} from './filterEditors';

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
