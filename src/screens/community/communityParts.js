import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Text } from '../../components/Text';
import { showSuccess } from '../../components/feedback';
import { Card, Row } from '../../components/layout';
import { useReportAbuse } from '../../hooks/community';
import { formatDay } from '../../lib/dates';

export const STAR_VALUES = [1, 2, 3, 4, 5];
const REPORT_REASONS = ['fake', 'fraud', 'unpaid', 'abuse'];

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

/** Reports the `orgId` or `loadId` to the admins. */
export function ReportButton(subject) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const reportAbuse = useReportAbuse(subject);
  const title = t(subject.loadId ? 'abuse.reportLoad' : 'abuse.reportProfile');
  return (
    <>
      <IconButton icon="flag-outline" isPlain label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={title}
          message={t('abuse.message')}
          suggestions={REPORT_REASONS.map((reason) => t(`abuse.reason.${reason}`))}
          submitLabel={t('abuse.submit')}
          onSubmit={(input) => reportAbuse.mutateAsync(input).then(() => showSuccess(t('abuse.sent')))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
