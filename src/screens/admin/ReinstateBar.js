import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Footer } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { useReinstateTrip } from '../../hooks/admin';

/** The action bar of a cancelled trip, for an admin. */
export function ReinstateBar({ trip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const reinstateTrip = useReinstateTrip(trip.id);
  return (
    <Footer>
      <Button label={t('admin.reinstate')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('admin.reinstate')}
          message={t('admin.reinstateMessage')}
          submitLabel={t('common.confirm')}
          onSubmit={(input) =>
            reinstateTrip.mutateAsync(input).then(() => showSuccess(t('timeline.reinstated')))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </Footer>
  );
}
