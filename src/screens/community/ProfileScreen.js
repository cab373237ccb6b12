import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Avatar, OrgLabel } from '../../components/OrgLabel';
import { OrgLink } from '../../components/OrgLink';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { Facts } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { RowGroup, Section, ValueRow } from '../../components/rows';
import { QueryView } from '../../components/states';
import { useProfile, useProfileReviews, useSetRecommendation } from '../../hooks/community';
import { toIndiaTime } from '../../lib/dates';
import { formatLane } from '../../lib/labels';
import { canCarryLoads, canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { ReportButton } from './ReportButton';
import { ReviewCard } from './ReviewCard';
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
          <Column isFlexible>
            <OrgLabel org={profile} isProminent lineCount={5} note={t(`orgType.${type}`)} />
          </Column>
        </Row>
      </Card>
      <RowGroup>
        <ValueRow label={t('community.joined')} value={toIndiaTime(profile.joinedAt).format('MMM YYYY')} />
        <ValueRow label={t('community.deliveredTrips')} value={profile.tripCount} />
        {ORG_TYPES_BY_SIDE.provider.includes(type) && (
          <ValueRow label={t('fleet.vehicles')} value={profile.vehicleCount} />
        )}
        {ORG_TYPES_BY_SIDE.shipper.includes(type) && (
          <ValueRow
            label={t('community.paysIn')}
            value={
              usualDaysToPay === null
                ? t('community.fewInvoices')
                : t('dates.days', { count: usualDaysToPay })
            }
          />
        )}
      </RowGroup>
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
