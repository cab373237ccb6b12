import { useTranslation } from 'react-i18next';
import { isEwayBillAtRisk } from '../lib/trips';
import { Notice } from './Notice';

/** @param {{ trip: import('../api/generated/client').Trip }} props */
export function EwayBillNotice({ trip }) {
  const { t } = useTranslation();
  return isEwayBillAtRisk(trip) ? (
    <Notice tone="warning" message={t('documents.ewayBillAtRisk', { expiry: trip.ewayBillExpiresAt })} />
  ) : null;
}
