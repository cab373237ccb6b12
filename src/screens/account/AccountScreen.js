import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Avatar } from '../../components/OrgLabel';
import { Body, TabScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { askConfirmation } from '../../components/feedback';
import { OptionList } from '../../components/form/choiceFields';
import { StatusTag } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { signOut } from '../../hooks/account';
import { formatPhone } from '../../lib/identifiers';
import { switchWorkspace, useWorkspaces } from '../../navigation/workspaces';
import { useOutboxStore } from '../../outbox/outbox';
import { refreshSession } from '../../session/refreshSession';
import { useUser } from '../../session/sessionStore';
import { Invitations } from './Invitations';
import { listLinkGroups } from './accountLinks';

function ProfileCard() {
  const { t } = useTranslation();
  const { name, phone, org } = useUser();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={org?.name ?? name} size={48} />
        <Column isFlexible>
          <Text variant="heading">{org?.name ?? name}</Text>
          <Text variant="caption">{[org && name, formatPhone(phone)].filter(Boolean).join('\n')}</Text>
        </Column>
      </Row>
      {org && (
        <Row justify="space-between" isWrapping>
          <Text variant="caption">
            {t(`orgType.${org.type}`)} · {org.taxId}
          </Text>
          <StatusTag type="verification" status={org.verifyStatus} />
        </Row>
      )}
    </Card>
  );
}

function WorkspaceSection() {
  const { t } = useTranslation();
  const { available, current } = useWorkspaces();
  if (available.length < 2) return null;
  const options = available.map(({ name, icon }) => ({ value: name, icon, label: t(`workspace.${name}`) }));
  return (
    <Section title={t('account.workspace')}>
      <OptionList options={options} value={current.name} onChange={switchWorkspace} />
    </Section>
  );
}

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const unsentCount = useOutboxStore((state) => state.items.length);

  async function confirmSignOut() {
    const message =
      unsentCount > 0 ? t('account.signOutUnsent', { count: unsentCount }) : t('account.signOutMessage');
    const question = {
      title: t('account.signOutTitle'),
      message,
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) signOut();
  }

  const renderLink = ({ route, icon, noteKey }) => (
    <ListRow
      key={route}
      icon={icon}
      title={t(`accountLinks.${route}`)}
      subtitle={noteKey && t(noteKey)}
      onPress={() => navigation.navigate(route)}
    />
  );
  return (
    <TabScreen eyebrow={t('common.appName')} title={t('tabs.Account')}>
      <Body onRefresh={refreshSession}>
        <ProfileCard />
        <Invitations />
        <WorkspaceSection />
        {listLinkGroups(user).map((links) => (
          <RowGroup key={links[0].route}>{links.map(renderLink)}</RowGroup>
        ))}
        <Button
          variant="danger"
          icon="log-out-outline"
          label={t('account.signOut')}
          onPress={confirmSignOut}
        />
      </Body>
    </TabScreen>
  );
}
