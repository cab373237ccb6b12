import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeError, isRefusal } from '../../api/errors';
import { Notice } from '../../components/Notice';
import { PlacementOffer } from '../../components/SuggestionCard';
import { CardRow } from '../../components/rows';
import { useContainer, useSlotSuggestions } from '../../hooks/yards';
import { canPlanYard, findReleaseObstacle, formatSlot } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';

/**
 * Where a container to pick up stands, and what keeps it in.
 * @param {{ container: import('../../api/generated/client').Container }} props
 */
export function PickupStatus({ container }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obstacle = findReleaseObstacle(container);
  return (
    <CardRow
      icon="layers-outline"
      tone={obstacle ? 'error' : 'success'}
      title={container.slot ? formatSlot(container.slot) : t('container.needsSlot')}
      subtitle={obstacle ? t(`errors.${obstacle}`) : t('gate.freeToLeave')}
      onPress={() => navigation.navigate('Container', { containerId: container.id })}
    />
  );
}

/** The slot of a container that has come in, or the one suggested for it. */
export function DropSlot({ containerId, navigation }) {
  const { t } = useTranslation();
  const isPlanner = canPlanYard(useUser());
  const container = useContainer(containerId).data;
  const isWaiting = container && !container.slot && !container.gateOutAt;
  const suggestions = useSlotSuggestions(isWaiting ? containerId : undefined);
  const openScreen = (name) => () => navigation.navigate(name, { containerId });
  if (container?.slot)
    return (
      <CardRow
        icon="layers-outline"
        title={formatSlot(container.slot)}
        subtitle={t('history.placed')}
        onPress={openScreen('Container')}
      />
    );
  if (suggestions.isError && isRefusal(suggestions.error))
    return <Notice tone="warning" message={describeError(suggestions.error)} />;
  if (!suggestions.data) return null;
  return (
    <PlacementOffer
      container={container}
      suggestion={suggestions.data.items[0]}
      onOtherSlot={isPlanner && openScreen('PlaceContainer')}
    />
  );
}
