import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Card, Row } from '../../components/layout';
import { formatDay } from '../../lib/dates';

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** @param {{ review: import('../../api/generated/client').Review }} props */
export function ReviewCard({ review }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Row justify="space-between">
        <Row gap="xs" role="img" aria-label={t('reviews.stars', { count: review.stars })}>
          {STAR_VALUES.map((value) => (
            <Icon key={value} name={value <= review.stars ? 'star' : 'star-outline'} size={16} color="star" />
          ))}
        </Row>
        <Text variant="caption">{formatDay(review.createdAt)}</Text>
      </Row>
      {review.text && <Text>{review.text}</Text>}
      <Text variant="caption" weight="medium">
        {review.author?.name ?? t('reviews.formerMember')}
      </Text>
    </Card>
  );
}
