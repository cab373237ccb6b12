import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { Card } from '../../components/layout';
import { useFailedJobs, useRetryJob } from '../../hooks/admin';
import { EntryHeading } from './EntryHeading';
import { describeEmptyQueue } from './QueueTab';

/** @param {{ job: import('../../api/generated/client').FailedJob }} props */
function FailedJobCard({ job }) {
  const { t } = useTranslation();
  const retryJob = useRetryJob(job.id);
  return (
    <Card gap="sm">
      <EntryHeading title={t(`admin.job.${job.kind}`, { defaultValue: job.kind })} time={job.failedAt} />
      <Text variant="caption" selectable numberOfLines={6}>
        {job.lastError}
      </Text>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isPending={retryJob.isPending}
        onPress={() => runMutation(retryJob, { successMessage: t('admin.jobQueued') })}
      />
    </Card>
  );
}

export function FailedJobsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('admin.queue.failedJob')}>
      <PagedList
        query={useFailedJobs()}
        renderItem={(job) => <FailedJobCard job={job} />}
        empty={describeEmptyQueue(t, 'jobs')}
      />
    </Screen>
  );
}
