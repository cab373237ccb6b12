import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ActionSheet } from '../../components/Sheet';
import { runMutation } from '../../components/feedback';
import { QueryView, Skeleton } from '../../components/states';
import { useCancelLoad, useLoad } from '../../hooks/loads';
import { formatDay } from '../../lib/dates';
import { isListed } from '../../lib/loads';
import { canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { ReportButton } from '../community/ReportButton';
import { BidderView } from './BidderView';
import { PosterView } from './PosterView';

function PosterMenu({ load, navigation }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const cancelLoad = useCancelLoad(load.id);
  const question = {
    title: t('loads.cancelTitle', { reference: load.reference }),
    message: t(load.bookedCount > 0 ? 'loads.cancelRemainderMessage' : 'loads.cancelMessage'),
    confirmLabel: t('loads.cancel'),
    isDestructive: true,
  };
  const actions = [
    isListed(load) && {
      icon: 'create-outline',
      title: t('postLoad.editTitle'),
      onPress: () => navigation.navigate('PostLoad', { loadId: load.id }),
    },
    {
      icon: 'repeat',
      title: t('loads.repost'),
      onPress: () => navigation.navigate('PostLoad', { repostId: load.id }),
    },
    isListed(load) && {
      icon: 'close-circle-outline',
      tone: 'error',
      title: t('loads.cancel'),
      onPress: () => runMutation(cancelLoad, { question, successMessage: t('loads.cancelled') }),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        isPlain
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('loads.title', { reference: load.reference })}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LoadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();
  const query = useLoad(route.params?.loadId);
  const load = query.data;
  const isPoster = load?.posterOrgId === user.orgId && canPostLoads(user);
  const LoadView = isPoster ? PosterView : BidderView;
  return (
    <Screen
      title={t('loads.title', { reference: load?.reference ?? '' })}
      subtitle={load && t('trips.pickupOn', { day: formatDay(load.pickupDate) })}
      actions={
        isPoster ? (
          <PosterMenu load={load} navigation={navigation} />
        ) : (
          load && <ReportButton loadId={load.id} />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton hasBanner cardCount={2} />}>
        {() => <LoadView load={load} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
