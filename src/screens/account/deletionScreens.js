import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen, TabScreen } from '../../components/Screen';
import { TripCard } from '../../components/TripCard';
import { runMutation } from '../../components/feedback';
import { OptionList } from '../../components/form/choiceFields';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { signOut } from '../../hooks/account';
import { useDeletionPreview, useRequestDeletion, useRestoreAccount } from '../../hooks/settings';
import { toIndiaDate } from '../../lib/dates';
import { formatPhone } from '../../lib/identifiers';
import { useOutboxStore } from '../../outbox/outbox';
import { useUser } from '../../session/sessionStore';

const RESTORE_DAY_COUNT = 30;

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
              options={successors.map(({ id, name, phone }) => ({
                value: id,
                label: name || formatPhone(phone),
              }))}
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
      <QueryView query={useDeletionPreview()} isFreshRequired>
        {(preview) => <DeletionForm preview={preview} />}
      </QueryView>
    </Screen>
  );
}

function HoldScreen({ children }) {
  const { t } = useTranslation();
  return (
    <TabScreen
      eyebrow={formatPhone(useUser().phone)}
      title={t('tabs.Account')}
      actions={<LinkButton label={t('account.signOut')} onPress={signOut} />}
    >
      <Body>{children}</Body>
    </TabScreen>
  );
}

/** All that an account awaiting deletion can open. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const { deletionRequestedAt } = useUser();
  const restoreAccount = useRestoreAccount();
  const action = {
    label: t('deletion.restore'),
    isPending: restoreAccount.isPending,
    onPress: () => runMutation(restoreAccount, { successMessage: t('deletion.restored') }),
  };
  return (
    <HoldScreen>
      <EmptyState
        icon="eye-off-outline"
        tone="warning"
        title={t('deletion.hiddenTitle')}
        action={action}
        message={t('deletion.hiddenMessage', {
          date: toIndiaDate(deletionRequestedAt ?? undefined, RESTORE_DAY_COUNT),
        })}
      />
    </HoldScreen>
  );
}

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const { org } = useUser();
  return (
    <HoldScreen>
      <EmptyState
        icon="ban-outline"
        tone="error"
        title={t('company.suspended', { name: org?.name })}
        message={org?.suspensionReason}
        action={{ label: t('support.chat'), onPress: () => navigation.navigate('SupportChat') }}
      >
        <Button
          variant="secondary"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </EmptyState>
    </HoldScreen>
  );
}
