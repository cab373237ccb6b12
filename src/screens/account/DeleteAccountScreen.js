import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { TripCard } from '../../components/TripCard';
import { runMutation } from '../../components/feedback';
import { OptionList } from '../../components/form/choiceFields';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { useDeletionPreview, useRequestDeletion } from '../../hooks/settings';
import { useOutboxStore } from '../../outbox/outbox';
import { formatPersonName } from './people';

/** @param {{ preview: import('../../api/generated/client').DeletionPreview }} props */
function DeletionForm({ preview: { openTrips, isSoleMember, successors } }) {
  const { t } = useTranslation();
  const [successorUserId, setSuccessorUserId] = useState();
  const unsentCount = useOutboxStore((state) => state.items.length);
  const requestDeletion = useRequestDeletion();
  const question = {
    title: t('deletion.question'),
    message: t('deletion.restoreNote'),
    confirmLabel: t('deletion.confirm'),
    isDestructive: true,
  };
  return (
    <>
      <Body>
        {unsentCount > 0 && (
          <Notice tone="warning" message={t('account.signOutUnsent', { count: unsentCount })} />
        )}
        <RowGroup>
          <ListRow
            icon="eye-off-outline"
            title={t('deletion.now')}
            subtitle={t(isSoleMember ? 'deletion.nowSoleMember' : 'deletion.nowMember')}
          />
          <ListRow
            icon="arrow-undo-outline"
            title={t('deletion.restorePeriod')}
            subtitle={t('deletion.restoreNote')}
          />
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t('deletion.afterwards')}
            subtitle={t('deletion.afterwardsNote')}
          />
        </RowGroup>
        {successors.length > 0 && (
          <Section title={t('deletion.successor')}>
            <OptionList
              options={successors.map((member) => ({ value: member.id, label: formatPersonName(member) }))}
              value={successorUserId}
              onChange={setSuccessorUserId}
            />
          </Section>
        )}
        {openTrips.length > 0 && (
          <Section title={t('deletion.openTrips')}>
            <Notice tone="warning" message={t('deletion.openTripsNote')} />
            {openTrips.map((trip) => (
              <TripCard key={trip.id} trip={trip} />
            ))}
          </Section>
        )}
      </Body>
      <Footer>
        <Button
          variant="danger"
          label={t('deletion.submit')}
          isPending={requestDeletion.isPending}
          onPress={() => runMutation(requestDeletion, { input: { successorUserId }, question })}
        />
      </Footer>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('deletion.title')}>
      <QueryView query={useDeletionPreview()} isFreshRequired skeleton={<Skeleton />}>
        {(preview) => <DeletionForm preview={preview} />}
      </QueryView>
    </Screen>
  );
}
