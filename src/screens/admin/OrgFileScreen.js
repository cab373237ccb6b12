import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Thumbnail } from '../../components/Photo';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runMutation, showSuccess } from '../../components/feedback';
import { StatusTag } from '../../components/labels';
import { Row } from '../../components/layout';
import { CardRow, ListRow, RowGroup, Section, ValueRow } from '../../components/rows';
import { QueryView } from '../../components/states';
import { useApproveOrg, useLiftSuspension, useOrgFile, useRejectOrg, useSuspendOrg } from '../../hooks/admin';
import { formatDay } from '../../lib/dates';
import { formatPhone } from '../../lib/identifiers';
import { callNumber } from '../../lib/links';
import { OrgFileTag } from './OrgFileTag';

/** @typedef {{ org: import('../../api/generated/client').OrgFile }} Props */

const REJECTION_REASONS = ['unreadable', 'name', 'taxId', 'duplicate'];

/** @param {Props} props */
function SuspensionButton({ org }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const suspendOrg = useSuspendOrg(org.id);
  const liftSuspension = useLiftSuspension(org.id);
  if (org.suspensionReason) {
    const question = { title: t('admin.liftQuestion', { name: org.name }), confirmLabel: t('admin.lift') };
    return (
      <Button
        variant="secondary"
        label={t('admin.lift')}
        isPending={liftSuspension.isPending}
        onPress={() =>
          runMutation(liftSuspension, { question, successMessage: t('admin.action.orgs_unsuspend') })
        }
      />
    );
  }
  return (
    <>
      <Button
        variant="danger"
        icon="ban-outline"
        label={t('admin.suspend')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          title={t('admin.suspend')}
          message={t('admin.suspendMessage')}
          submitLabel={t('admin.suspend')}
          submitVariant="danger"
          onSubmit={(input) =>
            suspendOrg.mutateAsync(input).then(() => showSuccess(t('company.suspended', { name: org.name })))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** @param {Props} props */
function VerificationActions({ org, navigation }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const approveOrg = useApproveOrg(org);
  const rejectOrg = useRejectOrg(org);

  async function confirmApproval() {
    const question = {
      title: t('admin.approveQuestion', { name: org.name }),
      confirmLabel: t('admin.approve'),
    };
    if (await runMutation(approveOrg, { question, successMessage: t('admin.approved', { name: org.name }) }))
      navigation.goBack();
  }

  async function sendRejection(input) {
    await rejectOrg.mutateAsync(input);
    showSuccess(t('admin.rejected', { name: org.name }));
    navigation.goBack();
  }

  return (
    <Footer>
      <Row align="stretch">
        <Button flex={2} variant="danger" label={t('admin.reject')} onPress={() => setIsRejecting(true)} />
        <Button
          flex={3}
          label={t('admin.approve')}
          isPending={approveOrg.isPending}
          onPress={confirmApproval}
        />
      </Row>
      {isRejecting && (
        <ReasonSheet
          title={t('admin.rejectTitle')}
          message={t('admin.rejectMessage')}
          suggestions={REJECTION_REASONS.map((reason) => t(`admin.rejection.${reason}`))}
          submitLabel={t('admin.reject')}
          submitVariant="danger"
          onSubmit={sendRejection}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Footer>
  );
}

export function OrgFileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useOrgFile(route.params?.orgId);
  return (
    <Screen title={t('company.title')}>
      <QueryView query={query}>
        {(org) => (
          <>
            <Body onRefresh={query.refetch}>
              {[org.suspensionReason, org.rejectionReason].filter(Boolean).map((reason) => (
                <Notice key={reason} tone="error" message={reason} />
              ))}
              {org.duplicates.length > 0 && <Notice tone="warning" message={t('admin.duplicateNote')} />}
              <RowGroup>
                <ListRow title={org.name} />
                <ValueRow label={t(`orgType.${org.type}`)}>
                  <OrgFileTag org={org} />
                </ValueRow>
                <ValueRow label={t('profile.taxId')}>
                  <Text isMono selectable>
                    {org.taxId}
                  </Text>
                </ValueRow>
                {org.ownerPhone && (
                  <ValueRow label={t('role.org_owner')}>
                    <LinkButton
                      label={formatPhone(org.ownerPhone)}
                      onPress={() => callNumber(org.ownerPhone)}
                    />
                  </ValueRow>
                )}
                <ValueRow label={t('admin.joined')} value={formatDay(org.createdAt)} />
              </RowGroup>
              <Section title={t('profile.document')}>
                <Row isWrapping>
                  {org.docUrls.map((uri, index) => (
                    <Thumbnail
                      key={uri}
                      uri={uri}
                      label={t('camera.photoNumber', { number: index + 1 })}
                      size={156}
                    />
                  ))}
                  {org.docUrls.length === 0 && <Text color="secondary">{t('common.none')}</Text>}
                </Row>
              </Section>
              {org.duplicates.length > 0 && (
                <Section title={t('admin.duplicate')}>
                  {org.duplicates.map((other) => (
                    <CardRow
                      key={other.id}
                      title={other.name}
                      subtitle={t(`orgType.${other.type}`)}
                      trailing={<StatusTag type="verification" status={other.verifyStatus} />}
                      onPress={() => navigation.push('OrgFile', { orgId: other.id })}
                    />
                  ))}
                </Section>
              )}
              <SuspensionButton org={org} />
            </Body>
            {org.verifyStatus === 'pending' && !org.suspensionReason && (
              <VerificationActions org={org} navigation={navigation} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
