import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Avatar, OrgLabel } from '../../components/OrgLabel';
import { OrgLink } from '../../components/OrgLink';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { FigureTile } from '../../components/figures';
import { Facts } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { QueryView } from '../../components/states';
import { useProfile, useProfileReviews, useSetRecommendation } from '../../hooks/community';
import { toIndiaTime } from '../../lib/dates';
import { formatLane } from '../../lib/labels';
import { canCarryLoads, canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { ReportButton, ReviewCard } from './communityParts';
import { ORG_TYPES_BY_SIDE } from './orgTypes';

/** @typedef {import('../../api/generated/client').Profile} Profile */

/** @param {{ profile: Profile }} props */
function ProfileHeader({ profile }) {
  const { t } = useTranslation();
  const { type, usualDaysToPay } = profile;
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={profile.name} size={56} />
          <Column gap="xs" isFlexible>
            <OrgLabel org={profile} isProminent />
            <Text variant="caption">
              {t(`orgType.${type}`)} ·{' '}
              {t('community.since', { month: toIndiaTime(profile.joinedAt).format('MMM YYYY') })}
            </Text>
          </Column>
        </Row>
      </Card>
      <Row align="stretch">
        <FigureTile label={t('tabs.Trips')} icon="navigate-outline" value={profile.tripCount} />
        {ORG_TYPES_BY_SIDE.provider.includes(type) && (
          <FigureTile label={t('fleet.vehicles')} icon="bus-outline" value={profile.vehicleCount} />
        )}
        {ORG_TYPES_BY_SIDE.shipper.includes(type) && (
          <FigureTile
            label={t('community.paysIn')}
            icon="time-outline"
            value={usualDaysToPay ?? '–'}
            note={t(usualDaysToPay === null ? 'community.fewInvoices' : 'community.daysUsually')}
          />
        )}
      </Row>
      {profile.lanes.length > 0 && (
        <Section title={t('community.lanes')}>
          <Facts items={profile.lanes.map(formatLane)} />
        </Section>
      )}
      {profile.recommendedBy.length > 0 && (
        <Section title={t('community.recommendedBy')}>
          <Card>
            {profile.recommendedBy.map((org) => (
              <OrgLink key={org.id} org={org} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('reviews.title')} />
    </>
  );
}

/** @param {{ profile: Profile }} props */
function ProfileActions({ profile, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const setRecommendation = useSetRecommendation(profile.id);
  const canContract =
    (canPostLoads(user) && ORG_TYPES_BY_SIDE.provider.includes(profile.type)) ||
    (canCarryLoads(user) && ORG_TYPES_BY_SIDE.shipper.includes(profile.type));
  if (!canContract || profile.id === user.orgId) return null;
  return (
    <Footer>
      <Row align="stretch">
        {profile.canRecommend && (
          <Button
            flex={1}
            variant="secondary"
            icon={profile.hasRecommended ? 'thumbs-up' : 'thumbs-up-outline'}
            label={t(profile.hasRecommended ? 'community.recommended' : 'community.recommend')}
            isPending={setRecommendation.isPending}
            onPress={() => runMutation(setRecommendation, { input: !profile.hasRecommended })}
          />
        )}
        <Button
          flex={1}
          label={t('contracts.proposeTitle')}
          onPress={() => navigation.navigate('ProposeContract', { orgId: profile.id })}
        />
      </Row>
    </Footer>
  );
}

/** The public profile of `orgId`, or of the user's own org. */
export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();
  const orgId = route.params?.orgId ?? user.orgId;
  const query = useProfile(orgId);
  const reviews = useProfileReviews(orgId);
  const canReport = query.data && orgId !== user.orgId && (canPostLoads(user) || canCarryLoads(user));
  return (
    <Screen title={t('community.profileTitle')} actions={canReport && <ReportButton orgId={orgId} />}>
      <QueryView query={query} hasStaleNotice={false}>
        {(profile) => (
          <>
            <PagedList
              query={reviews}
              header={<ProfileHeader profile={profile} />}
              renderItem={(review) => <ReviewCard review={review} />}
              empty={{
                icon: 'star-outline',
                title: t('reviews.emptyTitle'),
                message: t('reviews.emptyMessage'),
              }}
            />
            <ProfileActions profile={profile} navigation={navigation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
