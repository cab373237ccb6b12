import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, TabScreen } from '../../components/Screen';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { useQueueCounts } from '../../hooks/admin';
import { formatGreeting } from '../../lib/dates';
import { UnlockSheet } from './UnlockSheet';

/** Two tiles a row, each named as its count is. */
const QUEUE_ROWS = [
  [
    { name: 'verification', icon: 'shield-checkmark-outline', route: ['Review', { view: 'orgs' }] },
    { name: 'abuseReport', icon: 'flag-outline', route: ['Review', { view: 'reports' }] },
  ],
  [
    { name: 'dispute', icon: 'receipt-outline', route: ['AdminMoney', { view: 'disputes' }] },
    { name: 'payment', icon: 'card-outline', route: ['AdminMoney', { view: 'payments' }] },
  ],
  [
    { name: 'unreadConversation', icon: 'chatbubbles-outline', route: ['Inbox'] },
    { name: 'failedJob', icon: 'warning-outline', route: ['FailedJobs'] },
  ],
];

/** Each is labelled by `admin.tools.<route>`. */
const TOOLS = [
  { route: 'FindTrip', icon: 'search-outline' },
  { route: 'CarrierLinks', icon: 'git-network-outline' },
  { route: 'AuditLog', icon: 'list-outline' },
];

export function AdminHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useQueueCounts();
  const [isUnlocking, setIsUnlocking] = useState(false);

  function renderQueue({ name, icon, route }) {
    const count = query.data[`${name}Count`];
    return (
      <FigureTile
        key={name}
        label={t(`admin.queue.${name}`)}
        icon={icon}
        value={count}
        note={t(count > 0 ? 'admin.waiting' : 'admin.clear')}
        noteColor={count > 0 ? 'warning' : undefined}
        onPress={() => navigation.navigate(...route)}
      />
    );
  }

  return (
    <TabScreen eyebrow={t('workspace.admin')} title={formatGreeting()}>
      <QueryView query={query} skeleton={<Skeleton hasTiles cardCount={1} />}>
        {() => (
          <Body onRefresh={query.refetch}>
            {QUEUE_ROWS.map((queues) => (
              <Row key={queues[0].name} gap="md" align="stretch">
                {queues.map(renderQueue)}
              </Row>
            ))}
            <Section title={t('admin.toolsTitle')}>
              <RowGroup>
                {TOOLS.map(({ route, icon }) => (
                  <ListRow
                    key={route}
                    icon={icon}
                    title={t(`admin.tools.${route}`)}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
                <ListRow
                  icon="lock-open-outline"
                  title={t('admin.unlock')}
                  onPress={() => setIsUnlocking(true)}
                />
              </RowGroup>
            </Section>
          </Body>
        )}
      </QueryView>
      {isUnlocking && <UnlockSheet onClose={() => setIsUnlocking(false)} />}
    </TabScreen>
  );
}
