import { countDwellDays } from '../../../lib/yard';
import { colors, seriesColors } from '../../../theme';
import { groupStacks } from './scene';

export const COLOR_MODES = ['occupancy', 'line', 'dwell', 'examination'];

const { pale, medium, muted, categories } = seriesColors;

/** Each builder returns legend entries. A container takes the colour of the first that `matches` it. */
const LEGEND_BUILDERS = {
  occupancy(t, { block, containers }) {
    const stacks = groupStacks(containers);
    const getHeight = ({ row, bay }) => stacks[`${row}-${bay}`].length;
    const partial = [
      { height: 2, color: pale, label: t('map.lowStack', { range: block.maxTier > 2 ? '1–2' : '1' }) },
      { height: 3, color: medium, label: '3' },
      { height: 4, color: colors.accent, label: '4' },
    ].filter(({ height }) => block.maxTier > (height === 2 ? 1 : height));
    return [
      ...partial.map((entry) => ({
        ...entry,
        matches: (container) => getHeight(container) <= Math.min(entry.height, block.maxTier - 1),
      })),
      { color: colors.brand, label: t('map.fullStack'), matches: () => true },
    ];
  },

  line(t, { containers }) {
    const lines = new Map();
    for (const { shippingLine } of containers) {
      const key = shippingLine.toLowerCase();
      lines.set(key, { key, label: shippingLine, count: (lines.get(key)?.count ?? 0) + 1 });
    }
    const ranked = [...lines.values()].sort((first, second) => second.count - first.count);
    const named = ranked.slice(0, categories.length).map(({ key, label }, index) => ({
      label,
      color: categories[index],
      matches: ({ shippingLine }) => shippingLine.toLowerCase() === key,
    }));
    return ranked.length > named.length
      ? [...named, { color: muted, label: t('map.otherLines'), matches: () => true }]
      : named;
  },

  dwell: (t) => [
    ...[
      [0, 2, pale],
      [3, 6, medium],
      [7, 14, colors.accent],
    ].map(([first, last, color]) => ({
      color,
      label: t('insights.dayRange', { first, last }),
      matches: (container) => countDwellDays(container) <= last,
    })),
    { color: colors.brand, label: t('insights.daysOrMore', { first: 15 }), matches: () => true },
  ],

  examination: (t) => [
    { color: colors.error, label: t('container.onHold'), matches: ({ isHeld }) => isHeld },
    ...Object.entries({ pending: colors.star, done: colors.success, none: pale }).map(([status, color]) => ({
      color,
      label: t(`examination.${status}`),
      matches: ({ examination }) => examination === status,
    })),
  ],
};

/**
 * @param {import('../../../api/generated/client').BlockMap} map
 * @returns {{ legend: { label: string, color: string }[], getColor: (container: object) => string }}
 */
export function buildColoring(t, mode, map) {
  const legend = LEGEND_BUILDERS[mode](t, map);
  return { legend, getColor: (container) => legend.find((entry) => entry.matches(container)).color };
}
