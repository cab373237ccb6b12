import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, TabScreen } from '../../components/Screen';
import { PlacementOffer } from '../../components/SuggestionCard';
import { WithYard } from '../../components/WithYard';
import { Chip } from '../../components/choices';
import { QueryView, Skeleton } from '../../components/states';
import { useBlockMap, useContainer, useContainers, useSlotSuggestions, useYards } from '../../hooks/yards';
import { toPercent } from '../../lib/yard';
import { BlockChips } from './BlockChips';
import { ContainerCard } from './ContainerCard';
import { YardOverview } from './YardOverview';
import { BlockView } from './map/BlockView';

/** A block with the tapped container, or else with the slot suggested in it for a waiting container. */
function BlockPanel({ yardId, blockId, navigation }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(null);
  const selected = useContainer(selectedId).data;
  const [waiting] = useContainers(yardId, { isPlaced: false }).items;
  const suggestion = useSlotSuggestions(waiting?.id).data?.items.find((item) => item.blockId === blockId);
  const renderBlock = (map) => (
    <>
      <BlockView
        map={map}
        highlight={selectedId ? map.containers.find(({ id }) => id === selectedId) : suggestion}
        onPress={({ container }) => setSelectedId(container?.id === selectedId ? null : container?.id)}
      />
      {selected && <ContainerCard container={selected} />}
      {!selectedId && suggestion && (
        <PlacementOffer
          container={waiting}
          suggestion={suggestion}
          onOtherSlot={() => navigation.navigate('PlaceContainer', { containerId: waiting.id })}
        />
      )}
      <Button
        variant="secondary"
        label={t('block.edit')}
        onPress={() => navigation.navigate('Block', { blockId })}
      />
    </>
  );
  return (
    <QueryView query={useBlockMap(blockId)} isInline skeleton={<Skeleton cardCount={2} />}>
      {renderBlock}
    </QueryView>
  );
}

export function YardScreen({ navigation }) {
  const { t } = useTranslation();
  const { current: yard, refetch } = useYards();
  const [selectedId, setSelectedId] = useState(null);
  const blockId = yard?.blocks.find(({ id }) => id === selectedId)?.id;
  const actions = yard && (
    <>
      <IconButton
        icon="search-outline"
        label={t('container.find')}
        onPress={() => navigation.navigate('Containers')}
      />
      <IconButton
        icon="bar-chart-outline"
        label={t('insights.title')}
        onPress={() => navigation.navigate('YardInsights')}
      />
    </>
  );
  const eyebrow =
    yard &&
    `${yard.name} · ${t('yard.percentFull', { percent: toPercent(yard.counts.teu, yard.counts.capacityTeu) })}`;
  return (
    <TabScreen eyebrow={eyebrow} title={t('tabs.Yard')} actions={actions}>
      <WithYard hasStaleNotice>
        {({ id, blocks, counts }) => (
          <Body onRefresh={refetch}>
            <BlockChips blocks={blocks} value={blockId} onChange={setSelectedId}>
              <Chip
                role="radio"
                label={t('yard.overview')}
                isSelected={!blockId}
                onPress={() => setSelectedId(null)}
              />
            </BlockChips>
            {!blockId && counts.unplacedCount > 0 && (
              <Notice
                icon="cube-outline"
                message={t('yard.waitingCount', { count: counts.unplacedCount })}
                action={{
                  label: t('common.viewAll'),
                  onPress: () => navigation.navigate('Containers', { isPlaced: 'false' }),
                }}
              />
            )}
            {blockId ? (
              <BlockPanel key={blockId} yardId={id} blockId={blockId} navigation={navigation} />
            ) : (
              <YardOverview yard={yard} onSelectBlock={setSelectedId} />
            )}
          </Body>
        )}
      </WithYard>
    </TabScreen>
  );
}
