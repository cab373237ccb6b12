import { Chip, ChipScroller } from '../../components/choices';
import { toPercent } from '../../lib/yard';

/**
 * Chooses a block. `children` come before the blocks.
 * @param {{ blocks: import('../../api/generated/client').BlockUsage[] }} props
 */
export function BlockChips({ blocks, value, onChange, children }) {
  return (
    <ChipScroller>
      {children}
      {blocks.map(({ id, name, containerCount, slotCount }) => (
        <Chip
          key={id}
          role="radio"
          label={`${name} ${toPercent(containerCount, slotCount)}%`}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipScroller>
  );
}
