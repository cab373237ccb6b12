import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { LoadCard } from '../../components/LoadCard';
import { OrgLink } from '../../components/OrgLink';
import { PagedList } from '../../components/PagedList';
import { Body, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { Card, Divider } from '../../components/layout';
import { Section } from '../../components/rows';
import { QueryView } from '../../components/states';
import { usePostedLoads } from '../../hooks/loads';
import { useFleetPost, useInviteFleet, useMatchingLoads, useWithdrawFleetPost } from '../../hooks/matches';
import { formatLane } from '../../lib/labels';
import { findFitError } from '../../lib/loads';
import { canCarryLoads, canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { FleetPostOverview } from './FleetPostCard';
import { MatchReasons, MatchTag } from './matchParts';

/** @typedef {import('../../api/generated/client').FleetPost} FleetPost */

function PostHeader({ post, listTitle, hasOrg }) {
  return (
    <>
      <Card>
        {hasOrg && <OrgLink org={post.org} />}
        {hasOrg && <Divider />}
        <FleetPostOverview post={post} />
        {post.lanes.length > 0 && <Text variant="caption">{post.lanes.map(formatLane).join('\n')}</Text>}
      </Card>
      {listTitle && <Section title={listTitle} />}
    </>
  );
}

/** @param {{ post: FleetPost }} props */
function MatchingLoads({ post }) {
  const { t } = useTranslation();
  const renderMatch = (match) => (
    <LoadCard load={match.load} trailing={<MatchTag score={match.score} />}>
      <MatchReasons match={match} org={match.load.poster} />
    </LoadCard>
  );
  return (
    <PagedList
      query={useMatchingLoads(post.id)}
      renderItem={renderMatch}
      header={<PostHeader post={post} listTitle={t('matches.loadsTitle')} />}
      empty={{
        icon: 'cube-outline',
        title: t('matches.noLoadsTitle'),
        message: t(post.status === 'available' ? 'matches.noLoadsMessage' : 'fleetPosts.offMarket'),
      }}
    />
  );
}

/** @param {{ post: FleetPost }} props */
function InvitableLoads({ post, navigation }) {
  const { t } = useTranslation();
  const inviteFleet = useInviteFleet(post.id);

  function renderLoad(load) {
    const fitError = findFitError({ kind: post.vehicleKind, capacityT: post.capacityT }, load);
    const action = {
      label: t(load.broadcast ? 'matches.inviteToBid' : 'matches.inviteToBook'),
      isDisabled: Boolean(fitError) || inviteFleet.isPending,
      onPress: () =>
        runMutation(inviteFleet, {
          input: load.id,
          successMessage: t('matches.invitationSent', { name: post.org.name }),
        }),
    };
    return (
      <LoadCard
        load={load}
        action={action}
        footer={
          <Text variant="caption" isFlexible>
            {fitError ? t(`errors.${fitError}`) : load.reference}
          </Text>
        }
      />
    );
  }

  return (
    <PagedList
      query={usePostedLoads({ isListed: true })}
      renderItem={renderLoad}
      header={<PostHeader post={post} listTitle={t('fleetPosts.inviteTitle')} hasOrg />}
      empty={{
        icon: 'cube-outline',
        title: t('fleetPosts.noLoadTitle'),
        message: t('fleetPosts.noLoadMessage'),
        action: { label: t('postLoad.title'), onPress: () => navigation.navigate('PostLoad') },
      }}
    />
  );
}

export function FleetPostScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useFleetPost(route.params?.postId);
  const withdrawPost = useWithdrawFleetPost(route.params?.postId);
  const user = useUser();
  const isOwn = query.data?.orgId === user.orgId && canCarryLoads(user);

  async function confirmWithdrawal() {
    const question = {
      title: t('fleetPosts.withdrawTitle'),
      confirmLabel: t('bids.withdraw'),
      isDestructive: true,
    };
    if (await runMutation(withdrawPost, { question, successMessage: t('fleetPosts.withdrawn') }))
      navigation.goBack();
  }

  function renderPost(post) {
    if (isOwn) return <MatchingLoads post={post} />;
    if (canPostLoads(user)) return <InvitableLoads post={post} navigation={navigation} />;
    return (
      <Body onRefresh={query.refetch}>
        <PostHeader post={post} hasOrg />
      </Body>
    );
  }

  return (
    <Screen
      title={t('fleetPosts.title')}
      actions={
        isOwn &&
        query.data.status === 'available' && (
          <IconButton icon="trash-outline" isPlain label={t('bids.withdraw')} onPress={confirmWithdrawal} />
        )
      }
    >
      <QueryView query={query} hasStaleNotice={!isOwn && !canPostLoads(user)}>
        {renderPost}
      </QueryView>
    </Screen>
  );
}
