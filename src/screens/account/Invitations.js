import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Avatar, OrgLabel } from '../../components/OrgLabel';
import { Text } from '../../components/Text';
import { runMutation, showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Card, Column, Row } from '../../components/layout';
import {
  useAcceptInvitation,
  useDeclineInvitation,
  useInvitations,
  useUpdateUser,
} from '../../hooks/account';
import { useUser } from '../../session/sessionStore';

/** @param {{ invitation: import('../../api/generated/client').Invitation }} props */
function InvitationCard({ invitation: { id, kind, org, roles } }) {
  const { t } = useTranslation();
  const accept = useAcceptInvitation(id);
  const decline = useDeclineInvitation(id);
  const updateUser = useUpdateUser();
  // A driver's name comes from the fleet's record.
  const needsName = !useUser().name && kind === 'staff';
  const form = useApiForm({
    defaultValues: { name: '' },
    async onSubmit(values) {
      if (needsName) await updateUser.mutateAsync(values);
      await accept.mutateAsync();
    },
    onSuccess: () => showSuccess(t('invitations.accepted', { name: org.name })),
  });
  const declineQuestion = {
    title: t('invitations.declineTitle', { name: org.name }),
    confirmLabel: t('invitations.decline'),
    isDestructive: true,
  };
  return (
    <Card isSelected>
      <Row gap="md">
        <Avatar name={org.name} />
        <Column isFlexible>
          <OrgLabel org={org} isProminent />
          <Text variant="caption">
            {t(`invitations.${kind}`, { roles: roles.map((role) => t(`role.${role}`)).join(', ') })}
          </Text>
        </Column>
      </Row>
      {needsName && (
        <TextField
          form={form}
          name="name"
          label={t('profile.userName')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <SubmitButton form={form} label={t('invitations.accept')} />
      <Button
        variant="secondary"
        label={t('invitations.decline')}
        isPending={decline.isPending}
        onPress={() => runMutation(decline, { question: declineQuestion })}
      />
    </Card>
  );
}

/** The user's open invitations; nothing when there are none. */
export function Invitations() {
  const invitations = useInvitations().data?.items ?? [];
  return invitations.map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}
