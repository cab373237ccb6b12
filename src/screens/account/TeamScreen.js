import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Avatar } from '../../components/OrgLabel';
import { Body, Footer, Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { runMutation, showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { SwitchRow } from '../../components/form/choiceFields';
import { PhoneField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { QueryView } from '../../components/states';
import {
  useCancelInvitation,
  useInviteStaff,
  useRemoveMember,
  useSetMemberRoles,
  useTeam,
} from '../../hooks/settings';
import { useUser } from '../../session/sessionStore';
import { formatPersonName } from './people';

const ROLES_BY_ORG_TYPE = {
  shipper: ['shipper'],
  fleet_owner: ['fleet_provider'],
  transport_company: ['shipper', 'fleet_provider'],
  agent_broker: ['broker'],
  yard_operator: ['gate_operator', 'yard_operator'],
};

function RolesField({ form, roles }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name: 'roles' });
  return (
    <Field error={error}>
      {roles.map((role) => (
        <SwitchRow
          key={role}
          label={t(`role.${role}`)}
          hint={t(`team.roleNote.${role}`)}
          value={value.includes(role)}
          onChange={(isOn) => onChange(isOn ? [...value, role] : value.filter((other) => other !== role))}
        />
      ))}
    </Field>
  );
}

function InvitationSheet({ roles, onClose }) {
  const { t } = useTranslation();
  const inviteStaff = useInviteStaff();
  const form = useApiForm({
    defaultValues: { phone: '', roles: roles.slice(0, 1) },
    onSubmit: inviteStaff.mutateAsync,
    onSuccess() {
      showSuccess(t('team.invited'));
      onClose();
    },
  });
  return (
    <Sheet title={t('team.invite')} isDirty={form.isDirty} onClose={onClose}>
      <PhoneField
        form={form}
        name="phone"
        label={t('common.mobileNumber')}
        hint={t('fleet.driverPhoneHint')}
      />
      <RolesField form={form} roles={roles} />
      <SubmitButton form={form} label={t('team.sendInvitation')} />
    </Sheet>
  );
}

/** @param {{ member: import('../../api/generated/client').Member }} props */
function MemberSheet({ member, roles, onClose }) {
  const { t } = useTranslation();
  const setRoles = useSetMemberRoles(member.id);
  const removeMember = useRemoveMember(member.id);
  const form = useApiForm({
    defaultValues: { roles: member.roles },
    onSubmit: setRoles.mutateAsync,
    onSuccess: onClose,
  });
  const name = formatPersonName(member);

  async function confirmRemoval() {
    const question = {
      title: t('fleet.removeTitle', { name }),
      message: t('team.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await runMutation(removeMember, { question, successMessage: t('fleet.removed', { name }) }))
      onClose();
  }

  return (
    <Sheet title={name} isDirty={form.isDirty} onClose={onClose}>
      <RolesField form={form} roles={[...roles, 'org_owner']} />
      <SubmitButton form={form} label={t('common.saveChanges')} />
      <Button
        variant="danger"
        label={t('team.remove')}
        isPending={removeMember.isPending}
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const team = useTeam();
  const cancelInvitation = useCancelInvitation();
  const [editedMember, setEditedMember] = useState(null);
  const [isInviting, setIsInviting] = useState(false);
  const roles = ROLES_BY_ORG_TYPE[user.org?.type];
  const describeMember = (member) => ({
    leading: <Avatar name={member.name} />,
    title: formatPersonName(member),
    subtitle: member.roles.map((role) => t(`role.${role}`)).join(', '),
  });
  return (
    <Screen title={t('accountLinks.Team')}>
      <QueryView query={team}>
        {({ members, invitations }) => (
          <>
            <Body onRefresh={team.refetch}>
              <RowGroup>
                {members.map((member) => (
                  <ListRow
                    key={member.id}
                    {...describeMember(member)}
                    onPress={member.id === user.id ? undefined : () => setEditedMember(member)}
                  />
                ))}
              </RowGroup>
              {invitations.length > 0 && (
                <Section title={t('fleet.invited')}>
                  <RowGroup>
                    {invitations.map((invitation) => (
                      <ListRow
                        key={invitation.id}
                        {...describeMember(invitation)}
                        trailing={
                          <IconButton
                            icon="close"
                            isPlain
                            label={t('team.cancelInvitation')}
                            onPress={() => runMutation(cancelInvitation, { input: invitation.id })}
                          />
                        }
                      />
                    ))}
                  </RowGroup>
                </Section>
              )}
            </Body>
            <Footer>
              <Button
                icon="person-add-outline"
                label={t('team.invite')}
                onPress={() => setIsInviting(true)}
              />
            </Footer>
          </>
        )}
      </QueryView>
      {isInviting && <InvitationSheet roles={roles} onClose={() => setIsInviting(false)} />}
      {editedMember && (
        <MemberSheet member={editedMember} roles={roles} onClose={() => setEditedMember(null)} />
      )}
    </Screen>
  );
}
