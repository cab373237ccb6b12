import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { runMutation } from '../../components/feedback';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { usePlaceContainer, useRetrievalMoves } from '../../hooks/yards';
import { formatContainerNumber } from '../../lib/identifiers';
import { formatSlot } from '../../lib/yard';

/**
 * The moves that uncover a container. A planner confirms them one at a time, from the top.
 * @param {{ container: import('../../api/generated/client').Container }} props
 */
export function RetrievalMoves({ container, isPlanner, navigation }) {
  const { t } = useTranslation();
  const query = useRetrievalMoves(container.id);
  const place = usePlaceContainer();
  const confirmMove = ({ container: { id }, to }) =>
    runMutation(place, {
      input: { id, slot: to },
      successMessage: t('placement.placed', { slot: formatSlot(to) }),
    });
  const renderMoves = ({ items }) => (
    <>
      <RowGroup>
        {items.map(({ container: blocker, to }, index) => (
          <ListRow
            key={blocker.id}
            icon="arrow-redo-outline"
            tone={index === 0 ? 'info' : 'neutral'}
            title={formatContainerNumber(blocker.number)}
            subtitle={to ? t('retrieval.moveTo', { slot: formatSlot(to) }) : t('errors.yard_full')}
            onPress={
              isPlanner && index === 0
                ? () => navigation.navigate('PlaceContainer', { containerId: blocker.id })
                : undefined
            }
          />
        ))}
      </RowGroup>
      {isPlanner && items[0]?.to && (
        <Button
          variant="accent"
          label={t('retrieval.confirmMove', { number: formatContainerNumber(items[0].container.number) })}
          isPending={place.isPending || query.isFetching}
          onPress={() => confirmMove(items[0])}
        />
      )}
    </>
  );
  return (
    <Section title={t('retrieval.title', { count: container.blockerCount })}>
      <QueryView query={query} isInline skeleton={<Skeleton cardCount={1} />}>
        {renderMoves}
      </QueryView>
    </Section>
  );
}
