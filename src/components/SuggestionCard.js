import { useTranslation } from 'react-i18next';
import { usePlaceContainer } from '../hooks/yards';
import { describeSuggestion, formatSlot } from '../lib/yard';
import { spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';
import { runMutation } from './feedback';
import { ContainerLabel } from './labels';
import { Card, Row } from './layout';

/**
 * A suggested slot with its reason. `trailing` goes beside the label, and other props go to the `Card`.
 * @param {{ suggestion: import('../api/generated/client').SlotSuggestion }} props
 */
export function SuggestionCard({ suggestion, label, trailing, children, ...cardProps }) {
  return (
    <Card gap="xs" {...cardProps}>
      <Row justify="space-between" isWrapping>
        <Text variant="label">{label}</Text>
        {trailing}
      </Row>
      <Text variant="figure">{formatSlot(suggestion)}</Text>
      <Text variant="caption">{describeSuggestion(suggestion)}</Text>
      {children}
    </Card>
  );
}

/** A container's first suggestion. With `onOtherSlot`, it has the buttons that place the container. */
export function PlacementOffer({ container: { id, number }, suggestion, onOtherSlot }) {
  const { t } = useTranslation();
  const place = usePlaceContainer();
  const successMessage = t('placement.placed', { slot: formatSlot(suggestion) });
  return (
    <SuggestionCard
      isSelected
      suggestion={suggestion}
      label={t('suggestion.title')}
      trailing={<ContainerLabel number={number} />}
    >
      {onOtherSlot && (
        <Row align="stretch" style={{ marginTop: spacing.sm }}>
          <Button flex={2} variant="secondary" label={t('placement.otherSlot')} onPress={onOtherSlot} />
          <Button
            flex={3}
            label={t('placement.placeHere')}
            isPending={place.isPending}
            onPress={() => runMutation(place, { input: { id, slot: suggestion }, successMessage })}
          />
        </Row>
      )}
    </SuggestionCard>
  );
}
