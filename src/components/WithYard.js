import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useYards } from '../hooks/yards';
import { canPlanYard } from '../lib/yard';
import { useUser } from '../session/sessionStore';
import { EmptyState, QueryView } from './states';

/** Renders `children(yard)` for the current yard, and offers to set up the first until there is one. */
export function WithYard({ children, ...queryViewProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlanner = canPlanYard(useUser());
  const yards = useYards();
  const action = { label: t('yard.setUp'), onPress: () => navigation.navigate('YardSetup') };
  return (
    <QueryView query={yards} hasStaleNotice={false} {...queryViewProps}>
      {() =>
        yards.current ? (
          children(yards.current)
        ) : (
          <EmptyState
            icon="layers-outline"
            title={t('yard.noYardTitle')}
            message={t(isPlanner ? 'yard.noYardMessage' : 'yard.noYardStaffMessage')}
            action={isPlanner && action}
          />
        )
      }
    </QueryView>
  );
}
