import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OrgLabel } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Toolbar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { SearchInput } from '../../components/form/Input';
import { Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { useAbuseReports, useDismissAbuseReport, useOrgFiles } from '../../hooks/admin';
import { formatAge } from '../../lib/dates';
import { OrgFileTag } from './OrgFileTag';
import { describeEmptyQueue, QueueTab } from './QueueTab';

function OrgQueue({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  function renderTag(org) {
    if (org.verifyStatus === 'pending' && org.duplicates.length > 0)
      return <Tag tone="error" label={t('admin.duplicate')} />;
    // Every org in the queue is pending, so only a search result needs its status.
    return search ? <OrgFileTag org={org} /> : undefined;
  }
  const renderOrg = (org) => (
    <CardRow
      title={org.name}
      subtitle={`${t(`orgType.${org.type}`)} · ${formatAge(org.createdAt)}`}
      trailing={renderTag(org)}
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
        <SearchInput label={t('admin.searchOrgs')} value={search} onChangeText={setSearch} />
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

export function ReviewScreen(props) {
  return <QueueTab {...props} views={{ orgs: OrgQueue, reports: AbuseReportQueue }} />;
}
