import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/InboxButton';
import { PagedList } from '../../components/PagedList';
import { Screen, TabScreen, Toolbar } from '../../components/Screen';
import { Section } from '../../components/rows';
import { useWatchList } from '../../hooks/shipments';
import { useUser } from '../../session/sessionStore';
import { ReferenceSearch } from './ReferenceSearch';
import { ShipmentCard } from './ShipmentCard';

function WatchList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useWatchList();
  return (
    <>
      <Toolbar>
        <ReferenceSearch onSearch={(reference) => navigation.navigate('TrackContainer', { reference })} />
      </Toolbar>
      <PagedList
        query={query}
        header={query.items.length > 0 && <Section title={t('track.watchList')} />}
        renderItem={(shipment) => <ShipmentCard shipment={shipment} />}
        empty={{ icon: 'boat-outline', title: t('track.emptyTitle'), message: t('track.emptyMessage') }}
      />
    </>
  );
}

export function WatchListScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('track.title')}>
      <WatchList />
    </Screen>
  );
}

export function TrackTabScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen eyebrow={useUser().org?.name} title={t('track.title')} actions={<InboxButton />}>
      <WatchList />
    </TabScreen>
  );
}
