import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { StatusTag } from '../../components/labels';
import { useOwnFleetPosts } from '../../hooks/matches';
import { FleetPostCard } from './FleetPostCard';

export function OwnFleetPostsScreen({ navigation }) {
  const { t } = useTranslation();
  const renderPost = (post) => (
    <FleetPostCard
      post={post}
      footer={
        <>
          <StatusTag type="fleetPost" status={post.status} />
          {post.status === 'available' && (
            <Text weight="semibold" color="accent">
              {t('matches.seeLoads')}
            </Text>
          )}
        </>
      }
    />
  );
  return (
    <Screen title={t('fleetPosts.ownTitle')}>
      <PagedList
        query={useOwnFleetPosts()}
        renderItem={renderPost}
        empty={{
          icon: 'bus-outline',
          title: t('fleetPosts.noOwnTitle'),
          message: t('fleetPosts.noOwnMessage'),
        }}
      />
      <Footer>
        <Button
          icon="add"
          label={t('fleetPosts.postTitle')}
          onPress={() => navigation.navigate('PostFleet')}
        />
      </Footer>
    </Screen>
  );
}
