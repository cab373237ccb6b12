import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Card } from '../../components/layout';
import { useAuditLog } from '../../hooks/admin';
import { formatPhone } from '../../lib/identifiers';
import { EntryHeading } from './EntryHeading';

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
