import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isRefusal } from '../../api/errors';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { SuggestionCard } from '../../components/SuggestionCard';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { Row } from '../../components/layout';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import {
  useBlockMap,
  useContainer,
  usePlaceContainer,
  useSlotSuggestions,
  useYards,
} from '../../hooks/yards';
import { formatContainerNumber } from '../../lib/identifiers';
import { formatSlot } from '../../lib/yard';
import { BlockChips } from './BlockChips';
import { StackSheet } from './StackSheet';
import { BlockView } from './map/BlockView';

/** The top of the stack that the user chose, or null if that stack is full. */
function findFreeSlot({ block, containers }, { row, bay }, containerId) {
  const tier =
    containers.filter((other) => other.row === row && other.bay === bay && other.id !== containerId).length +
    1;
  return tier <= block.maxTier ? { block: block.name, row, bay, tier } : null;
}

/** @param {{ container: import('../../api/generated/client').Container }} props */
function Placement({ container, navigation }) {
  const { t } = useTranslation();
  const yard = useYards().data?.find(({ id }) => id === container.yardId);
  const blocks = yard?.blocks.filter(({ containerSize }) => containerSize === container.size) ?? [];
  const suggestions = useSlotSuggestions(container.id);
  const isRefused = suggestions.isError && isRefusal(suggestions.error);
  const items = isRefused ? [] : (suggestions.data?.items ?? []);
  const place = usePlaceContainer();
  // Either `{ strategy }`, or `{ blockId }` with the `row` and `bay` once a stack is chosen.
  const [choice, setChoice] = useState({ strategy: 'lowest_tier' });
  const [isTyping, setIsTyping] = useState(false);
  const suggestion = items.find(({ strategy }) => strategy === choice.strategy);
  const blockId =
    choice.blockId ?? suggestion?.blockId ?? (suggestions.isPending ? undefined : blocks[0]?.id);
  const map = useBlockMap(blockId);
  const chosenSlot = useMemo(
    () => choice.row && map.data && findFreeSlot(map.data, choice, container.id),
    [choice, map.data, container.id],
  );
  const slot = suggestion ?? chosenSlot;
  const selectStack = ({ row, bay }) => setChoice({ blockId, row, bay });

  async function placeContainer() {
    const successMessage = t('placement.placed', { slot: formatSlot(slot) });
    if (await runMutation(place, { input: { id: container.id, slot }, successMessage })) navigation.goBack();
  }

  const addBlock = {
    label: t('block.add'),
    onPress: () => navigation.navigate('Block', { size: String(container.size) }),
  };
  if (yard && blocks.length === 0)
    return (
      <EmptyState
        icon="grid-outline"
        title={t('placement.noBlockTitle', { size: container.size })}
        message={t('placement.noBlockMessage')}
        action={addBlock}
      />
    );
  return (
    <>
      <Body>
        {isRefused && <Notice tone="error" message={describeError(suggestions.error)} action={addBlock} />}
        {suggestions.isPending && <Skeleton cardCount={2} />}
        {items.map((item) => (
          <SuggestionCard
            key={item.strategy}
            suggestion={item}
            label={t(`suggestion.${item.strategy}`)}
            trailing={<Icon name={item === suggestion ? 'checkmark-circle' : 'ellipse-outline'} />}
            role="radio"
            aria-checked={item === suggestion}
            isSelected={item === suggestion}
            onPress={() => setChoice({ strategy: item.strategy })}
          />
        ))}
        {blocks.length > 1 && (
          <BlockChips blocks={blocks} value={blockId} onChange={(id) => setChoice({ blockId: id })} />
        )}
        {blockId && (
          <QueryView query={map} isInline skeleton={<Skeleton cardCount={1} />}>
            {(data) => <BlockView key={blockId} map={data} highlight={slot} onPress={selectStack} />}
          </QueryView>
        )}
      </Body>
      <Footer>
        <Text weight="semibold" align="center" color={slot ? 'ink' : 'secondary'} aria-live="polite">
          {slot ? formatSlot(slot) : t(chosenSlot === null ? 'placement.stackFull' : 'placement.tapStack')}
        </Text>
        <Row align="stretch">
          <Button
            flex={2}
            variant="secondary"
            label={t('placement.byNumber')}
            isDisabled={!map.data}
            onPress={() => setIsTyping(true)}
          />
          <Button
            flex={3}
            label={t('placement.placeHere')}
            isDisabled={!slot}
            isPending={place.isPending}
            onPress={placeContainer}
          />
        </Row>
      </Footer>
      {isTyping && (
        <StackSheet block={map.data.block} onSelect={selectStack} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}

export function PlaceContainerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useContainer(route.params.containerId);
  return (
    <Screen title={t('placement.title')} subtitle={query.data && formatContainerNumber(query.data.number)}>
      <QueryView query={query}>
        {(container) => <Placement container={container} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
