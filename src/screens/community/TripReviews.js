import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { Row, Tappable } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { useCreateReview, useTripReviews } from '../../hooks/community';
import { spacing } from '../../theme';
import { ReviewCard, STAR_VALUES } from './ReviewCard';

function StarsField({ form }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name: 'stars' });
  return (
    <Field error={error}>
      <Row role="radiogroup" justify="center">
        {STAR_VALUES.map((count) => (
          <Tappable
            key={count}
            role="radio"
            aria-checked={count === value}
            aria-label={t('reviews.stars', { count })}
            style={{ padding: spacing.xs }}
            onPress={() => onChange(count)}
          >
            <Icon name={count <= value ? 'star' : 'star-outline'} size={40} color="star" />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

function ReviewSheet({ tripId, title, onClose }) {
  const { t } = useTranslation();
  const createReview = useCreateReview(tripId);
  const form = useApiForm({
    defaultValues: { stars: null, text: '' },
    onSubmit: ({ stars, text }) => createReview.mutateAsync({ stars, text: omitBlank(text) }),
    onSuccess() {
      showSuccess(t('reviews.posted'));
      onClose();
    },
  });
  return (
    <Sheet title={title} isDirty={form.isDirty} onClose={onClose}>
      <StarsField form={form} />
      <TextField
        form={form}
        name="text"
        label={t('reviews.text')}
        hint={t('reviews.textHint')}
        multiline
        maxLength={1000}
        isOptional
      />
      <SubmitButton form={form} label={t('reviews.submit')} />
    </Sheet>
  );
}

/**
 * The reviews of a delivered trip, after an offer to write the viewer's own.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function TripReviews({ trip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const reviews = useTripReviews(trip.id);
  const otherOrg = trip.viewer.isShipper ? trip.provider : trip.shipper;
  const title = t('reviews.rate', { name: otherOrg.name });
  const canReview = reviews.data && !reviews.items.some((review) => review.toOrgId === otherOrg.id);
  return (
    <>
      {canReview && (
        <CardRow
          icon="star-outline"
          tone="warning"
          title={title}
          subtitle={t('reviews.rateNote')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {reviews.items.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {isOpen && <ReviewSheet tripId={trip.id} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
