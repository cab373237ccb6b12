import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Avatar, OrgLabel } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { TabScreen, Toolbar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TransferDecision } from '../../components/TransferDecision';
import { Segments } from '../../components/choices';
import { runMutation } from '../../components/feedback';
import { Input } from '../../components/form/Input';
import { StatusTag, Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { CardRow } from '../../components/rows';
import {
  useAbuseReports,
  useDismissAbuseReport,
  useDisputes,
  useOrgFiles,
  useReportedPayments,
} from '../../hooks/admin';
import { formatAge } from '../../lib/dates';
import { formatMoney } from '../../lib/money';

function describeEmptyQueue(t, name) {
  return {
    icon: 'checkmark-done',
    tone: 'success',
    title: t('admin.clear'),
    message: t(`admin.empty.${name}`),
  };
}

/** @param {{ org: import('../../api/generated/client').OrgFile }} props */
export function OrgFileTag({ org }) {
  const { t } = useTranslation();
  if (org.suspensionReason) return <Tag tone="error" label={t('admin.suspended')} />;
  return <StatusTag type="verification" status={org.verifyStatus} />;
}

function OrgQueue({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const renderOrg = (org) => (
    <CardRow
      leading={<Avatar name={org.name} />}
      title={org.name}
      subtitle={`${t(`orgType.${org.type}`)} · ${formatAge(org.createdAt)}`}
      trailing={
        org.duplicates.length > 0 && org.verifyStatus === 'pending' ? (
          <Tag tone="error" label={t('admin.duplicate')} />
        ) : (
          <OrgFileTag org={org} />
        )
      }
      onPress={() => navigation.navigate('OrgFile', { orgId: org.id })}
    />
  );
  const noResult = {
    icon: 'search-outline',
    title: t('directory.emptyTitle'),
    message: t('directory.emptyMessage'),
  };
  return (
    <>
      <Toolbar>
        <Input
          icon="search-outline"
          aria-label={t('admin.searchOrgs')}
          placeholder={t('admin.searchOrgs')}
          maxLength={120}
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <PagedList
        query={useOrgFiles(search)}
        renderItem={renderOrg}
        empty={search ? noResult : describeEmptyQueue(t, 'orgs')}
      />
    </>
  );
}

/** @param {{ report: import('../../api/generated/client').AbuseReport }} props */
function AbuseReportCard({ report, navigation }) {
  const { t } = useTranslation();
  const dismissReport = useDismissAbuseReport(report.id);
  const question = { title: t('admin.dismissQuestion'), confirmLabel: t('common.dismiss') };
  const source = [
    report.loadReference,
    t('admin.reportedBy', { name: report.reporterOrgName ?? t('reviews.formerMember') }),
    formatAge(report.createdAt),
  ];
  return (
    <Card>
      <OrgLabel org={report.org} isProminent />
      <Text>{report.reason}</Text>
      <Text variant="caption">{source.filter(Boolean).join(' · ')}</Text>
      <Row align="stretch">
        <Button
          flex={2}
          variant="secondary"
          label={t('common.dismiss')}
          isPending={dismissReport.isPending}
          onPress={() => runMutation(dismissReport, { question })}
        />
        <Button
          flex={3}
          label={t('admin.openCompany')}
          onPress={() => navigation.navigate('OrgFile', { orgId: report.org.id })}
        />
      </Row>
    </Card>
  );
}

function AbuseReportQueue({ navigation }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useAbuseReports()}
      renderItem={(report) => <AbuseReportCard report={report} navigation={navigation} />}
      empty={describeEmptyQueue(t, 'reports')}
    />
  );
}

function CaseSummary({ amount, reference, parties, time }) {
  return (
    <>
      <Row>
        <Text variant="figure" isFlexible>
          {formatMoney(amount)}
        </Text>
        <Text variant="caption">
          {reference} · {formatAge(time)}
        </Text>
      </Row>
      <Text weight="semibold">{parties.map((org) => org.name).join(' → ')}</Text>
    </>
  );
}

function DisputeQueue({ navigation }) {
  const { t } = useTranslation();
  const renderDispute = (dispute) => (
    <Card gap="sm" onPress={() => navigation.navigate('Dispute', { tripId: dispute.tripId })}>
      <CaseSummary
        amount={dispute.total}
        reference={dispute.tripReference}
        parties={[dispute.shipper, dispute.provider]}
        time={dispute.disputedAt}
      />
      <Text color="secondary" numberOfLines={2}>
        {dispute.reason}
      </Text>
    </Card>
  );
  return (
    <PagedList
      query={useDisputes()}
      renderItem={renderDispute}
      getKey={(dispute) => dispute.invoiceId}
      empty={describeEmptyQueue(t, 'disputes')}
    />
  );
}

/** @param {{ payment: import('../../api/generated/client').Payment }} props */
function ReportedPaymentCard({ payment }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <CaseSummary
        amount={payment.amount}
        reference={payment.tripReference}
        parties={[payment.payer, payment.payee]}
        time={payment.createdAt}
      />
      <Text isMono selectable>
        {payment.bankReference}
      </Text>
      <TransferDecision
        paymentId={payment.id}
        confirmTitle={t('admin.confirmTransfer', { reference: payment.bankReference })}
        confirmLabel={t('common.confirm')}
      />
    </Card>
  );
}

function PaymentQueue() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useReportedPayments()}
      renderItem={(payment) => <ReportedPaymentCard payment={payment} />}
      empty={describeEmptyQueue(t, 'payments')}
    />
  );
}

function QueueTab({ views, navigation, route }) {
  const { t } = useTranslation();
  const names = Object.keys(views);
  const name = names.includes(route.params?.view) ? route.params.view : names[0];
  const Queue = views[name];
  return (
    <TabScreen eyebrow={t('workspace.admin')} title={t(`tabs.${route.name}`)}>
      <Toolbar>
        <Segments
          options={names.map((value) => ({ value, label: t(`admin.view.${value}`) }))}
          value={name}
          onChange={(view) => navigation.setParams({ view })}
        />
      </Toolbar>
      <Queue navigation={navigation} />
    </TabScreen>
  );
}

export function ReviewScreen(props) {
  return <QueueTab {...props} views={{ orgs: OrgQueue, reports: AbuseReportQueue }} />;
}

export function AdminMoneyScreen(props) {
  return <QueueTab {...props} views={{ disputes: DisputeQueue, payments: PaymentQueue }} />;
}
