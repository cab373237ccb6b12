import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Avatar, OrgLabel } from '../../components/OrgLabel';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { Card, Column, Row } from '../../components/layout';
import { useAcceptInvitation, useDeclineInvitation, useInvitations } from '../../hooks/account';

/** @param {{ invitation: import('../../api/generated/client').Invitation }} props */
function InvitationCard({ invitation: { id, kind, org, roles } }) {
  const { t } = useTranslation();
  const accept = useAcceptInvitation(id);
  const decline = useDeclineInvitation(id);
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
      <Row>
        <Button
          flex={2}
          variant="secondary"
          label={t('invitations.decline')}
          isPending={decline.isPending}
          onPress={() => runMutation(decline, { question: declineQuestion })}
        />
        <Button
          flex={3}
          label={t('invitations.accept')}
          isPending={accept.isPending}
          onPress={() =>
            runMutation(accept, { successMessage: t('invitations.accepted', { name: org.name }) })
          }
        />
      </Row>
    </Card>
  );
}

/** The user's open invitations; nothing when there are none. */
export function Invitations() {
  const invitations = useInvitations().data?.items ?? [];
  return invitations.map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}
