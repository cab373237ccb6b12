import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { hasAnyRole } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';

/**
 * Each task's message `key`, its `count` if it has one, and the arguments of `navigate` that open it.
 * @param {import('../../api/generated/client').Yard} yard
 * @param {import('../../api/generated/client').User} user
 */
function listTasks({ blocks, counts }, user) {
  const isOwner = hasAnyRole(user, 'org_owner');
  const isNew = counts.teu === 0;
  return [
    isOwner &&
      user.org.verifyStatus === 'rejected' && {
        key: 'yard.verificationTask',
        icon: 'shield-outline',
        route: ['Company'],
      },
    blocks.length === 0 && { key: 'block.emptyTitle', icon: 'grid-outline', route: ['Block'] },
    isNew && { key: 'yard.importTask', icon: 'document-attach-outline', route: ['ImportStock'] },
    isNew && isOwner && { key: 'yard.staffTask', icon: 'people-outline', route: ['Team'] },
    {
      key: 'yard.waitingCount',
      count: counts.unplacedCount,
      icon: 'cube-outline',
      route: ['Yard'],
    },
    {
      key: 'yard.examinationCount',
      count: counts.pendingExaminationCount,
      icon: 'clipboard-outline',
      route: ['Containers', { examination: 'pending' }],
    },
    {
      key: 'yard.heldCount',
      count: counts.heldCount,
      icon: 'lock-closed-outline',
      route: ['Containers', { isHeld: 'true' }],
    },
  ].filter((task) => task && task.count !== 0);
}

export function YardTasks({ yard, navigation }) {
  const { t } = useTranslation();
  const tasks = listTasks(yard, useUser());
  if (tasks.length === 0) return null;
  return (
    <Section title={t('home.needsYou')}>
      <RowGroup>
        {tasks.map(({ key, count, icon, route }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="warning"
            title={t(key, { count })}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
