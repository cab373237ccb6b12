import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { Tag } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { useReplayMessage, useShareMessage } from '../../hooks/carrierLinks';
import { formatDayAndTime } from '../../lib/dates';
import { formatContainerNumber } from '../../lib/identifiers';

const TONES = { pending: 'warning', done: 'success', failed: 'error' };
const MAX_WARNING_COUNT = 3;

/**
 * An inbound file or a CODECO. `isForAdmin` adds the technical causes and Replay.
 * @param {{ message: import('../../api/generated/client').CarrierMessage, isForAdmin?: boolean }} props
 */
export function MessageCard({ message, isForAdmin }) {
  const { t } = useTranslation();
  const replayMessage = useReplayMessage(message.id);
  const shareMessage = useShareMessage(message);
  const { containerNo, status, eventCount, orderCount } = message;
  const title = containerNo
    ? t(message.isGateIn ? 'carrierMessage.gateIn' : 'carrierMessage.gateOut', {
        number: formatContainerNumber(containerNo),
      })
    : t('carrierMessage.contents', { eventCount, orderCount });
  const tag = message.linkId
    ? { tone: TONES[status], label: t(`carrierMessage.${containerNo ? 'outbound' : 'inbound'}.${status}`) }
    : { label: t('carrierMessage.notSent') };
  const problems = [
    ...message.errors.map((text) => ({ text, color: 'error' })),
    ...message.warnings.slice(0, MAX_WARNING_COUNT).map((text) => ({ text, color: 'warning' })),
  ];
  return (
    <Card>
      <Row align="flex-start">
        <Column isFlexible>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption">{formatDayAndTime(message.createdAt)}</Text>
        </Column>
        <Tag {...tag} />
      </Row>
      {isForAdmin &&
        problems.map(({ text, color }, index) => (
          <Text key={index} variant="caption" color={color} selectable>
            {text}
          </Text>
        ))}
      <Row gap="xl">
        <LinkButton
          label={t('carrierMessage.download')}
          isDisabled={shareMessage.isPending}
          onPress={() => runMutation(shareMessage, {})}
        />
        {isForAdmin && (status === 'failed' || !containerNo) && (
          <LinkButton
            label={t('carrierMessage.replay')}
            isDisabled={replayMessage.isPending}
            onPress={() => runMutation(replayMessage, { successMessage: t('carrierMessage.replayed') })}
          />
        )}
      </Row>
    </Card>
  );
}
