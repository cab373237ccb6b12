import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/Photo';
import { Text } from '../../components/Text';
import { ContainerLabel, Facts, PlateLabel, Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { formatDuration, formatMoment } from '../../lib/dates';

/** @param {import('../../api/generated/client').GateEvent} event */
function describeDecision({ decision, isOverride }) {
  if (decision === 'deny') return { tone: 'error', key: 'denied' };
  return isOverride ? { tone: 'warning', key: 'override' } : { tone: 'success', key: 'allowed' };
}

/**
 * One decision. With `onPress` it is a row of the log, which names the truck and leaves out the photos.
 * @param {{ event: import('../../api/generated/client').GateEvent }} props
 */
export function GateEventCard({ event, onPress }) {
  const { t } = useTranslation();
  const { tone, key } = describeDecision(event);
  const reason = event.overrideReason ?? event.denyReason;
  const facts = [
    ...event.checks
      .filter(({ outcome }) => outcome !== 'passed')
      .map(({ kind, outcome }) => t(`gateLog.failed.${kind}.${outcome}`)),
    ...event.checks.filter(({ isTyped }) => isTyped).map(({ kind }) => t(`gateLog.typed.${kind}`)),
    event.sealNo && t('gateLog.seal', { number: event.sealNo }),
    event.turnaroundSeconds !== null &&
      t('gateLog.turnaround', { duration: formatDuration(event.turnaroundSeconds * 1000) }),
  ].filter(Boolean);
  return (
    <Card gap="sm" onPress={onPress}>
      <Row justify="space-between" isWrapping>
        <Text weight="bold">{`${t(`gate.direction.${event.direction}`)} · ${formatMoment(event.at)}`}</Text>
        <Tag tone={tone} label={t(`gateLog.${key}`)} />
      </Row>
      {onPress && (
        <Row isWrapping>
          <PlateLabel plate={event.platesRead ?? event.plate} />
          {event.containerNo && <ContainerLabel number={event.containerNo} />}
        </Row>
      )}
      {facts.length > 0 && <Facts items={facts} />}
      {event.damageNote && <Text>{`${t('condition.damage')}: ${event.damageNote}`}</Text>}
      {(reason || event.operatorName) && (
        <Text variant="caption">
          {[reason && `“${reason}”`, event.operatorName].filter(Boolean).join(' · ')}
        </Text>
      )}
      {!onPress && event.photoUrls.length > 0 && (
        <Row isWrapping>
          {event.photoUrls.map((uri, index) => (
            <Thumbnail key={uri} uri={uri} label={t('camera.photoNumber', { number: index + 1 })} size={72} />
          ))}
        </Row>
      )}
    </Card>
  );
}
