import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Footer, Screen, Toolbar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TripCard } from '../../components/TripCard';
import { runMutation, showSuccess } from '../../components/feedback';
import { Input } from '../../components/form/Input';
import { Card, Row } from '../../components/layout';
import { useAuditLog, useFailedJobs, useReinstateTrip, useRetryJob, useTripSearch } from '../../hooks/admin';
import { formatMoment } from '../../lib/dates';
import { formatPhone } from '../../lib/identifiers';

export function FindTripScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Screen title={t('admin.tools.FindTrip')}>
      <Toolbar>
        <Input
          autoFocus
          icon="search-outline"
          autoCapitalize="characters"
          aria-label={t('admin.searchTrips')}
          placeholder={t('admin.searchTrips')}
          maxLength={120}
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <PagedList
        query={useTripSearch(search)}
        renderItem={(trip) => <TripCard trip={trip} />}
        empty={{
          icon: 'search-outline',
          title: t(search ? 'admin.noTrip' : 'admin.tools.FindTrip'),
          message: t('admin.findTripMessage'),
        }}
      />
    </Screen>
  );
}

/** The action bar of a cancelled trip, for an admin. */
export function ReinstateBar({ trip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const reinstateTrip = useReinstateTrip(trip.id);
  return (
    <Footer>
      <Button label={t('admin.reinstate')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={t('admin.reinstate')}
          message={t('admin.reinstateMessage')}
          submitLabel={t('common.confirm')}
          onSubmit={(input) =>
            reinstateTrip.mutateAsync(input).then(() => showSuccess(t('timeline.reinstated')))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </Footer>
  );
}

function EntryHeading({ title, time }) {
  return (
    <Row align="flex-start">
      <Text weight="semibold" isFlexible>
        {title}
      </Text>
      <Text variant="caption">{formatMoment(time)}</Text>
    </Row>
  );
}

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
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('admin.clear'),
          message: t('admin.empty.jobs'),
        }}
      />
    </Screen>
  );
}

/** `POST /admin/orgs/{id}/approve` is worded by `admin.action.orgs_approve`; a route with no wording shows as it is. */
function describeRoute(t, route) {
  const key = route
    .split('/')
    .slice(1)
    .filter((segment) => segment !== 'admin' && !segment.startsWith('{'))
    .join('_');
  return t(`admin.action.${key}`, { defaultValue: route });
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const renderEntry = (entry) => (
    <Card gap="xs">
      <EntryHeading
        title={[describeRoute(t, entry.route), entry.subject].filter(Boolean).join(': ')}
        time={entry.createdAt}
      />
      {entry.reason && <Text>{entry.reason}</Text>}
      <Text variant="caption">
        {[entry.actorName, entry.actorPhone && formatPhone(entry.actorPhone)].filter(Boolean).join(' · ') ||
          t('reviews.formerMember')}
      </Text>
    </Card>
  );
  return (
    <Screen title={t('admin.tools.AuditLog')}>
      <PagedList
        query={useAuditLog()}
        renderItem={renderEntry}
        empty={{ icon: 'list-outline', title: t('admin.noAuditTitle'), message: t('admin.noAuditMessage') }}
      />
    </Screen>
  );
}
