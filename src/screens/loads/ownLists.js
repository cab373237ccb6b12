import { useTranslation } from 'react-i18next';
import { LoadCard } from '../../components/LoadCard';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { StatusTag, Tag } from '../../components/labels';
import { usePlacedBids } from '../../hooks/bids';
import { usePostedLoads } from '../../hooks/loads';
import { isListed } from '../../lib/loads';

export function PostedLoads({ navigation }) {
  const { t } = useTranslation();
  const renderLoad = (load) => (
    <LoadCard
      load={load}
      footer={
        <Text variant="caption" numberOfLines={1} isFlexible>
          {load.reference} · {load.cargoType}
        </Text>
      }
      trailing={
        load.activeBidCount > 0 ? (
          <Tag tone="success" label={t('bids.count', { count: load.activeBidCount })} />
        ) : (
          <StatusTag type="load" status={load.status} />
        )
      }
      action={
        !isListed(load) && {
          label: t('loads.repost'),
          icon: 'repeat',
          onPress: () => navigation.navigate('PostLoad', { repostId: load.id }),
        }
      }
    />
  );
  const action = { label: t('postLoad.title'), onPress: () => navigation.navigate('PostLoad') };
  return (
    <PagedList
      query={usePostedLoads()}
      renderItem={renderLoad}
      empty={{
        icon: 'cube-outline',
        title: t('market.noPostedTitle'),
        message: t('market.noPostedMessage'),
        action,
      }}
    />
  );
}

export function PlacedBids({ navigation }) {
  const { t } = useTranslation();
  const renderBid = (bid) => (
    <LoadCard
      load={bid.load}
      footer={<Text weight="semibold">{t('bids.yours', { amount: bid.amount })}</Text>}
      trailing={<StatusTag type="bid" status={bid.status} />}
    />
  );
  const action = { label: t('market.title.loads'), onPress: () => navigation.setParams({ view: 'loads' }) };
  return (
    <PagedList
      query={usePlacedBids()}
      renderItem={renderBid}
      empty={{
        icon: 'pricetags-outline',
        title: t('market.noBidsTitle'),
        message: t('market.noBidsMessage'),
        action,
      }}
    />
  );
}
