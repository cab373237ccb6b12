import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { ProgressBar } from '../../components/figures';
import { Card, Row } from '../../components/layout';
import { MapCanvas } from '../../components/map/RouteMap';
import { Section } from '../../components/rows';
import { EmptyState } from '../../components/states';
import { getCityName } from '../../lib/labels';
import { toPercent } from '../../lib/yard';
import { radii } from '../../theme';

const NEARLY_FULL_PERCENT = 85;

/** @param {{ block: import('../../api/generated/client').BlockUsage }} props */
function BlockTile({ block, onPress }) {
  const { t } = useTranslation();
  const percent = toPercent(block.containerCount, block.slotCount);
  const purpose = block.hasReeferPlugs
    ? t('containerType.reefer')
    : (block.shippingLine ?? t('block.anyLine'));
  return (
    <Card gap="sm" onPress={onPress} style={styles.tile}>
      <Row>
        <Text variant="heading" isFlexible numberOfLines={1}>
          {t('block.named', { name: block.name })}
        </Text>
        <Text weight="bold">{percent}%</Text>
      </Row>
      <ProgressBar fraction={percent / 100} color={percent >= NEARLY_FULL_PERCENT ? 'brand' : 'accent'} />
      <Text variant="caption">
        {t('units.feet', { size: block.containerSize })} · {purpose}
        {'\n'}
        {t('block.freeSlots', { count: block.slotCount - block.containerCount })}
      </Text>
    </Card>
  );
}

/** @param {{ yard: import('../../api/generated/client').Yard }} props */
export function YardOverview({ yard, onSelectBlock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addBlock = { label: t('block.add'), onPress: () => navigation.navigate('Block') };
  if (yard.blocks.length === 0)
    return (
      <EmptyState
        icon="grid-outline"
        title={t('block.emptyTitle')}
        message={t('block.emptyMessage')}
        action={addBlock}
      />
    );
  return (
    <>
      <MapCanvas
        markers={[{ id: yard.id, kind: 'destination', point: yard.city, label: yard.name }]}
        fallback={<Text weight="semibold">{`${yard.name}, ${getCityName(yard.city)}`}</Text>}
        style={styles.map}
      />
      <Section title={t('block.list')} action={addBlock}>
        <Row isWrapping align="stretch">
          {yard.blocks.map((block) => (
            <BlockTile key={block.id} block={block} onPress={() => onSelectBlock(block.id)} />
          ))}
        </Row>
      </Section>
      <Button
        variant="secondary"
        icon="add"
        label={t('container.add')}
        onPress={() => navigation.navigate('ContainerForm')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radii.card },
  tile: { flexBasis: '45%', flexGrow: 1 },
});
