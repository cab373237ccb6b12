import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { ContainerLabel, Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { formatContainerKind, formatSlot, formatStay } from '../../lib/yard';

/** @typedef {import('../../api/generated/client').Container} Container */

/**
 * The one state that most needs attention, if there is any.
 * @param {{ container: Container }} props
 */
export function ContainerTag({ container: { gateOutAt, holdReason, examination, slot } }) {
  const { t } = useTranslation();
  if (gateOutAt) return <Tag label={t('container.left')} />;
  if (holdReason) return <Tag tone="error" label={t('container.onHold')} />;
  if (!slot) return <Tag tone="info" label={t('container.needsSlot')} />;
  return examination === 'pending' ? <Tag tone="warning" label={t('examination.pending')} /> : null;
}

/** @param {{ container: Container }} props */
export function ContainerCard({ container }) {
  const navigation = useNavigation();
  return (
    <Card gap="xs" onPress={() => navigation.navigate('Container', { containerId: container.id })}>
      <Row justify="space-between" isWrapping>
        <ContainerLabel number={container.number} variant="body" />
        <ContainerTag container={container} />
      </Row>
      {container.slot && <Text weight="semibold">{formatSlot(container.slot)}</Text>}
      <Text variant="caption">
        {[
          formatContainerKind(container),
          container.shippingLine,
          container.customer,
          formatStay(container),
        ].join(' · ')}
      </Text>
    </Card>
  );
}
