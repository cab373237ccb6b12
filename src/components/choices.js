import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Row, Tappable } from './layout';

/** @typedef {{ value: any, label: string }} Option */

export function Chip({ label, icon, isSelected, role = 'button', style, onPress }) {
  const color = isSelected ? 'inverse' : 'ink';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      <Text variant="caption" weight="semibold" color={color} align="center">
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </Tappable>
  );
}

/**
 * One choice among a few. `isStretched` shares the width equally, at the height of a form control.
 * @param {{ options: Option[] }} props
 */
export function ChipGroup({ label, options, value, isStretched, onChange }) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      isWrapping={!isStretched}
      align="stretch"
      style={isStretched && styles.stretchedGroup}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          style={isStretched && styles.stretchedChip}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Chips in one line that scrolls past the screen's margins. */
export function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/**
 * Switches between the views of a screen.
 * @param {{ options: Option[] }} props
 */
export function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.segments}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="caption" weight="semibold" color={isSelected ? 'ink' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  selectedChip: { backgroundColor: colors.ink, borderColor: colors.ink },
  stretchedGroup: { gap: 6 },
  stretchedChip: { flex: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 2 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  segments: {
    flexDirection: 'row',
    padding: 3,
    backgroundColor: colors.inset,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.border },
});
