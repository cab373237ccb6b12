import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Chip, ChipGroup } from '../../../components/choices';
import { OptionList } from '../../../components/form/choiceFields';
import { Card, Row } from '../../../components/layout';
import { SceneViewport } from './SceneViewport';
import { buildColoring, COLOR_MODES } from './colorModes';
import { buildScene } from './scene';

function Legend({ entries }) {
  return (
    <Row gap="md" isWrapping style={styles.legend}>
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** Limits the view to one bay, or to the tiers up to one. `axis` is `bay` or `tier`. */
function SliceChip({ axis, count, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const describeValue = (number) => t(`map.slice.${axis}.${number ? 'one' : 'all'}`, { number });
  const options = [undefined, ...Array.from({ length: count }, (_, index) => index + 1)].map((number) => ({
    value: number,
    label: describeValue(number),
  }));
  function selectValue(number) {
    setIsOpen(false);
    onChange(number);
  }
  return (
    <>
      <Chip
        label={describeValue(value)}
        icon="chevron-down"
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t(`map.slice.${axis}.title`)} onClose={() => setIsOpen(false)}>
          <ChipGroup
            label={t(`map.slice.${axis}.title`)}
            options={options}
            value={value}
            onChange={selectValue}
          />
        </Sheet>
      )}
    </>
  );
}

/**
 * A block in three dimensions, with its colouring and slices. `highlight` is a slot to outline.
 * @param {{ map: import('../../../api/generated/client').BlockMap }} props
 */
export function BlockView({ map, highlight, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mode, setMode] = useState('occupancy');
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [slice, setSlice] = useState({});
  const { block, containers } = map;
  const { legend, getColor } = useMemo(() => buildColoring(t, mode, map), [t, mode, map]);
  const scene = useMemo(
    () => buildScene(map, { quarterTurns, slice, highlight, getColor }),
    [map, quarterTurns, slice, highlight, getColor],
  );
  function selectMode(value) {
    setIsChoosingMode(false);
    setMode(value);
  }
  const title = t('map.blockTitle', { name: block.name, size: block.containerSize });
  return (
    <Card>
      <Row>
        <Text weight="bold" isFlexible>
          {title}
        </Text>
        <LinkButton label={`${t(`map.mode.${mode}`)} ▾`} onPress={() => setIsChoosingMode(true)} />
      </Row>
      <SceneViewport
        scene={scene}
        label={t('map.description', { title, count: containers.length })}
        onTurn={(direction) => setQuarterTurns((turns) => (turns + direction + 4) % 4)}
        onPress={onPress}
      />
      <Legend entries={legend} />
      <Row isWrapping>
        <SliceChip
          axis="bay"
          count={block.bayCount}
          value={slice.bay}
          onChange={(bay) => setSlice({ ...slice, bay })}
        />
        <SliceChip
          axis="tier"
          count={block.maxTier - 1}
          value={slice.tier}
          onChange={(tier) => setSlice({ ...slice, tier })}
        />
        <Chip
          label={t('map.list')}
          icon="list-outline"
          onPress={() => navigation.navigate('BlockList', { blockId: block.id })}
        />
      </Row>
      {isChoosingMode && (
        <Sheet title={t('map.colorBy')} onClose={() => setIsChoosingMode(false)}>
          <OptionList
            options={COLOR_MODES.map((value) => ({ value, label: t(`map.mode.${value}`) }))}
            value={mode}
            onChange={selectMode}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 4 },
  swatch: { width: 11, height: 11, borderRadius: 2 },
});
