import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/labels';

/** @param {{ link: import('../../api/generated/client').CarrierLink }} props */
export function LinkHealthTag({ link }) {
  const { t } = useTranslation();
  if (!link.isEnabled) return <Tag label={t('linkHealth.off')} />;
  if (link.failureCount > 0) return <Tag tone="error" label={t('linkHealth.failing')} />;
  return link.lastSuccessAt ? (
    <Tag tone="success" label={t('linkHealth.working')} />
  ) : (
    <Tag tone="warning" label={t('linkHealth.untested')} />
  );
}
