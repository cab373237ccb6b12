import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, TabScreen, Toolbar } from '../../components/Screen';
import { PlacementOffer } from '../../components/SuggestionCard';
import { WithYard } from '../../components/WithYard';
import { Chip } from '../../components/choices';
import { QueryView, Skeleton } from '../../components/states';
import { useBlockMap, useContainer, useContainers, useSlotSuggestions, useYards } from '../../hooks/yards';
import { toPercent } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { BlockChips } from './BlockChips';
import { ContainerCard } from './ContainerCard';
import { YardOverview } from './YardOverview';
import { BlockView } from './map/BlockView';

const OVERVIEW = 'overview';
const SKELETON = <Skeleton hasBanner cardCount={1} />;

/** The tapped container, or else `suggestion`, the slot for the `waiting` one. It stays in view under the drawing. */
function PinnedCard({ selectedId, waiting, suggestion, navigation }) {
  const selected = useContainer(selectedId).data;
  if (!selected && !suggestion) return null;
  return (
    <Toolbar>
      {selected ? (
        <ContainerCard container={selected} />
      ) : (
        <PlacementOffer
          container={waiting}
          suggestion={suggestion}
          onOtherSlot={() => navigation.navigate('PlaceContainer', { containerId: waiting.id })}
        />
      )}
    </Toolbar>
  );
}

/** `onSelect` takes the id of the tapped container, or null. */
function BlockPanel({ blockId, selectedId, suggestion, onSelect, navigation }) {
  const { t } = useTranslation();
  const renderBlock = (map) => (
    <>
      <BlockView
        map={map}
        highlight={selectedId ? map.containers.find(({ id }) => id === selectedId) : suggestion}
        onPress={({ container }) => onSelect(container && container.id !== selectedId ? container.id : null)}
      />
      <Button
        variant="secondary"
        label={t('block.edit')}
        onPress={() => navigation.navigate('Block', { blockId })}
      />
    </>
  );
  return (
    <QueryView query={useBlockMap(blockId)} isInline skeleton={SKELETON}>
      {renderBlock}
    </QueryView>
  );
}

/**
 * Until the user chooses a view, it shows the block suggested for the next waiting container.
 * @param {{ yard: import('../../api/generated/client').Yard }} props
 */
function YardPlan({ yard, onRefresh, navigation }) {
  const { t } = useTranslation();
  const { blocks, counts } = yard;
  const [waiting] = useContainers(yard.id, { isPlaced: false }).items;
  const suggestions = useSlotSuggestions(waiting?.id).data?.items ?? [];
  // `view` is a block's id or OVERVIEW.
  const [choice, setChoice] = useState({});
  const [suggestedId, setSuggestedId] = useState(null);
  // Kept after the container is placed, so that its block stays on screen.
  if (suggestions[0] && suggestions[0].blockId !== suggestedId) setSuggestedId(suggestions[0].blockId);
  const view = choice.view ?? suggestedId ?? blocks[0]?.id;
  const blockId = blocks.find(({ id }) => id === view)?.id;
  const suggestion = suggestions.find((item) => item.blockId === blockId);
  const selectView = (chosenView) => setChoice({ view: chosenView });
  const panelProps = { selectedId: choice.containerId, suggestion, navigation };
  return (
    <>
      <Body onRefresh={onRefresh}>
        {blocks.length > 0 && (
          <BlockChips blocks={blocks} value={blockId} onChange={selectView}>
            <Chip
              role="radio"
              label={t('yard.overview')}
              isSelected={!blockId}
              onPress={() => selectView(OVERVIEW)}
            />
          </BlockChips>
        )}
        {counts.unplacedCount > (suggestion ? 1 : 0) && (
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
          <BlockPanel
            key={blockId}
            blockId={blockId}
            onSelect={(containerId) => setChoice({ view, containerId })}
            {...panelProps}
          />
        ) : (
          <YardOverview yard={yard} onSelectBlock={selectView} />
        )}
      </Body>
      <PinnedCard waiting={waiting} {...panelProps} />
    </>
  );
}

export function YardScreen({ navigation }) {
  const { t } = useTranslation();
  const { current: yard, refetch } = useYards();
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
  const { org } = useUser();
  const eyebrow = yard
    ? `${yard.name} · ${t('yard.percentFull', { percent: toPercent(yard.counts.teu, yard.counts.capacityTeu) })}`
    : org?.name;
  return (
    <TabScreen eyebrow={eyebrow} title={t('tabs.Yard')} actions={actions}>
      <WithYard hasStaleNotice skeleton={SKELETON}>
        {(current) => (
          <YardPlan key={current.id} yard={current} onRefresh={refetch} navigation={navigation} />
        )}
      </WithYard>
    </TabScreen>
  );
}
