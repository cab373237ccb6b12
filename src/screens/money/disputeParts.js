import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/Photo';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ChipGroup } from '../../components/choices';
import { showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { PhotosField } from '../../components/form/PhotosField';
import { TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Card, Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { useDisputeInvoice } from '../../hooks/money';
import { formatDayAndTime } from '../../lib/dates';

const COMMON_REASONS = ['halting', 'rate', 'receipt', 'damage'];
const MAX_EVIDENCE_COUNT = 6;

/** @typedef {{ invoice: import('../../api/generated/client').Invoice }} Props */

/**
 * Opens a dispute, or replies in one.
 * @param {Props} props
 */
export function DisputeSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const disputeInvoice = useDisputeInvoice(invoice.id);
  const isReply = invoice.status === 'disputed';
  const form = useApiForm({
    defaultValues: { reason: '', evidenceUrls: [] },
    onSubmit: disputeInvoice.mutateAsync,
    onSuccess() {
      showSuccess(t('dispute.sent'));
      onClose();
    },
  });
  const reasons = COMMON_REASONS.map((reason) => t(`disputeReason.${reason}`));
  return (
    <Sheet title={t(isReply ? 'dispute.reply' : 'dispute.title')} isDirty={form.isDirty} onClose={onClose}>
      {!isReply && (
        <ChipGroup
          label={t('common.commonReasons')}
          options={reasons.map((label) => ({ value: label, label }))}
          value={form.watch('reason')}
          onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
        />
      )}
      <TextField form={form} name="reason" label={t('common.reason')} multiline maxLength={1000} />
      <PhotosField
        form={form}
        name="evidenceUrls"
        label={t('dispute.evidence')}
        hint={t('dispute.evidenceHint')}
        maxCount={MAX_EVIDENCE_COUNT}
        isOptional
      />
      <SubmitButton form={form} label={t('common.send')} />
    </Sheet>
  );
}

/**
 * What each side has said, newest first. An invoice that was never disputed shows nothing.
 * @param {Props} props
 */
export function DisputeHistory({ invoice }) {
  const { t } = useTranslation();
  if (!invoice.history.some((event) => event.kind === 'disputed')) return null;
  return (
    <Section title={t('dispute.history')}>
      {[...invoice.history].reverse().map(({ id, kind, orgName, note, evidenceUrls, total, createdAt }) => (
        <Card key={id} gap="xs">
          <Text weight="semibold">{t(`invoiceEvent.${kind}`, { name: orgName, amount: total })}</Text>
          {note && <Text>{note}</Text>}
          {evidenceUrls.length > 0 && (
            <Row isWrapping>
              {evidenceUrls.map((uri) => (
                <Thumbnail key={uri} uri={uri} label={t('dispute.evidence')} size={64} />
              ))}
            </Row>
          )}
          <Text variant="caption">{formatDayAndTime(createdAt)}</Text>
        </Card>
      ))}
    </Section>
  );
}
