import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { CopyRow } from '../../components/CopyRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Body, Screen } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { runMutation } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { IdentifierField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { RowGroup, Section, ValueRow } from '../../components/rows';
import { QueryView } from '../../components/states';
import {
  useCarrierLink,
  useLinkMessages,
  useRenewInboundSecret,
  useTestCarrierLink,
  useUploadEdi,
} from '../../hooks/carrierLinks';
import { pickFile } from '../../hooks/imports';
import { formatDayAndTime } from '../../lib/dates';
import { LinkHealthTag } from './LinkHealthTag';
import { MessageCard } from './MessageCard';

/** @typedef {{ link: import('../../api/generated/client').CarrierLink }} Props */

/** @param {Props} props */
function LinkHealth({ link }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ValueRow label={t('carrierLinks.health')}>
        <LinkHealthTag link={link} />
      </ValueRow>
      <ValueRow
        label={t('carrierLinks.lastSuccess')}
        value={link.lastSuccessAt ? formatDayAndTime(link.lastSuccessAt) : t('common.none')}
      />
      {link.lastFailureAt && (
        <ValueRow
          label={t('carrierLinks.lastFailure', { time: link.lastFailureAt })}
          note={link.lastFailure}
          noteColor="error"
        />
      )}
    </RowGroup>
  );
}

/** @param {Props} props */
function DcsaLink({ link, onRefresh }) {
  const { t } = useTranslation();
  const testLink = useTestCarrierLink(link.id);
  const form = useApiForm({ defaultValues: { reference: '' }, onSubmit: testLink.mutateAsync });
  const result = testLink.data;
  return (
    <Body onRefresh={onRefresh}>
      <LinkHealth link={link} />
      <RowGroup>
        <CopyRow label={t('linkForm.eventsUrl')} value={link.settings.url} />
      </RowGroup>
      <Section title={t('carrierLinks.test')}>
        <IdentifierField form={form} name="reference" label={t('track.reference')} />
        {result && (
          <Notice
            tone={result.isWorking ? 'success' : 'error'}
            message={result.failure ?? t('carrierLinks.testPassed', { count: result.eventCount })}
          />
        )}
        <SubmitButton form={form} variant="secondary" label={t('carrierLinks.runTest')} />
      </Section>
    </Body>
  );
}

/** @param {Props} props */
function EdiLink({ link }) {
  const { t } = useTranslation();
  const renewSecret = useRenewInboundSecret(link.id);
  const uploadEdi = useUploadEdi(link.id);
  const [isFailed, setIsFailed] = useState(false);
  const question = link.hasInboundSecret && {
    title: t('carrierLinks.renewTitle'),
    message: t('carrierLinks.renewMessage'),
    confirmLabel: t('common.confirm'),
    isDestructive: true,
  };

  async function uploadFile() {
    const file = await pickFile();
    if (file) await runMutation(uploadEdi, { input: file });
  }

  const header = (
    <>
      <LinkHealth link={link} />
      <RowGroup>
        <CopyRow label={t('carrierLinks.inboundUrl')} value={link.inboundUrl} />
        {renewSecret.data && (
          <CopyRow label={t('carrierLinks.secretShownOnce')} value={renewSecret.data.secret} />
        )}
      </RowGroup>
      <Row align="stretch">
        <Button
          flex={1}
          variant="secondary"
          label={t('carrierLinks.newSecret')}
          isPending={renewSecret.isPending}
          onPress={() => runMutation(renewSecret, { question })}
        />
        <Button
          flex={1}
          variant="secondary"
          label={t('carrierLinks.upload')}
          isPending={uploadEdi.isPending}
          onPress={uploadFile}
        />
      </Row>
      {uploadEdi.data && (
        <Notice
          tone={uploadEdi.data.status === 'failed' ? 'error' : 'success'}
          message={t(
            uploadEdi.data.status === 'failed' ? 'carrierLinks.uploadFailed' : 'carrierLinks.uploaded',
            { name: uploadEdi.variables.name },
          )}
        />
      )}
      <Segments
        options={[
          { value: false, label: t('carrierLinks.messages') },
          { value: true, label: t('carrierLinks.failures', { count: link.failedMessageCount }) },
        ]}
        value={isFailed}
        onChange={setIsFailed}
      />
    </>
  );
  return (
    <PagedList
      query={useLinkMessages(link.id, { isFailed })}
      header={header}
      renderItem={(message) => <MessageCard message={message} isForAdmin />}
      empty={{
        icon: 'file-tray-outline',
        title: t(isFailed ? 'carrierLinks.noFailures' : 'carrierLinks.noMessages'),
      }}
    />
  );
}

export function CarrierLinkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const linkId = route.params?.linkId;
  const query = useCarrierLink(linkId);
  return (
    <Screen
      title={query.data?.carrier.name ?? t('admin.tools.CarrierLinks')}
      subtitle={query.data && t(`linkKind.${query.data.kind}`)}
      actions={
        <IconButton
          icon="create-outline"
          label={t('carrierLinks.edit')}
          isPlain
          onPress={() => navigation.navigate('CarrierLinkForm', { linkId })}
        />
      }
    >
      {/* An EDI link's list of messages has its own notice. */}
      <QueryView query={query} hasStaleNotice={query.data?.kind === 'dcsa'}>
        {(link) =>
          link.kind === 'edi' ? <EdiLink link={link} /> : <DcsaLink link={link} onRefresh={query.refetch} />
        }
      </QueryView>
    </Screen>
  );
}
