import { Text } from '../../components/Text';
import { Row } from '../../components/layout';
import { formatMoment } from '../../lib/dates';

export function EntryHeading({ title, time }) {
  return (
    <Row align="flex-start">
      <Text weight="semibold" isFlexible>
        {title}
      </Text>
      <Text variant="caption">{formatMoment(time)}</Text>
    </Row>
  );
}
