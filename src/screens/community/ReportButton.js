import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ReasonSheet } from '../../components/ReasonSheet';
import { showSuccess } from '../../components/feedback';
import { useReportAbuse } from '../../hooks/community';

const REPORT_REASONS = ['fake', 'fraud', 'unpaid', 'abuse'];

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
