import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { TabScreen, Toolbar } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { canCarryLoads, canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { MarketplaceFleets } from '../matches/MarketplaceFleets';
import { MarketplaceLoads } from './MarketplaceLoads';
import { PlacedBids, PostedLoads } from './ownLists';

const VIEWS = { loads: MarketplaceLoads, fleets: MarketplaceFleets, posted: PostedLoads, bids: PlacedBids };

function listViewNames(user) {
  if (!canCarryLoads(user)) return ['posted', 'fleets', 'loads'];
  return canPostLoads(user) ? ['loads', 'fleets', 'posted', 'bids'] : ['loads', 'fleets', 'bids'];
}

export function MarketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();
  const viewNames = listViewNames(user);
  const viewName = viewNames.includes(route.params?.view) ? route.params.view : viewNames[0];
  const View = VIEWS[viewName];
  const postsTrailer = canCarryLoads(user) && (viewName === 'fleets' || !canPostLoads(user));
  return (
    <TabScreen
      eyebrow={t('market.eyebrow')}
      title={t(`market.title.${viewName}`)}
      actions={
        <IconButton
          icon="add"
          label={t(postsTrailer ? 'fleetPosts.postTitle' : 'postLoad.title')}
          onPress={() => navigation.navigate(postsTrailer ? 'PostFleet' : 'PostLoad')}
        />
      }
    >
      <Toolbar>
        <Segments
          options={viewNames.map((value) => ({ value, label: t(`market.view.${value}`) }))}
          value={viewName}
          onChange={(view) => navigation.setParams({ view })}
        />
      </Toolbar>
      <View navigation={navigation} />
    </TabScreen>
  );
}
