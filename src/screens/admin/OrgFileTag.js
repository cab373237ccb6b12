import { useTranslation } from 'react-i18next';
import { StatusTag, Tag } from '../../components/labels';

/** @param {{ org: import('../../api/generated/client').OrgFile }} props */
export function OrgFileTag({ org }) {
  const { t } = useTranslation();
  if (org.suspensionReason) return <Tag tone="error" label={t('admin.suspended')} />;
  return <StatusTag type="verification" status={org.verifyStatus} />;
}
