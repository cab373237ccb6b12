import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OrgLink } from '../../components/OrgLink';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { Facts, PlateLabel, Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useInviteFleet, useReuseOptions } from '../../hooks/matches';
import { getCityName } from '../../lib/labels';
import { MatchReasons, MatchTag } from './matchParts';

/** @typedef {import('../../api/generated/client').Load} Load */

/** @param {{ match: import('../../api/generated/client').FleetMatch, load: Load }} props */
function FleetMatchCard({ match, load }) {
  const { t } = useTranslation();
  const { fleet } = match;
  const inviteFleet = useInviteFleet(fleet.id);
  const sendInvitation = () =>
    runMutation(inviteFleet, {
      input: load.id,
      successMessage: t('matches.invitationSent', { name: fleet.org.name }),
    });
  return (
    <Card>
      <OrgLink org={fleet.org} trailing={<MatchTag score={match.score} />} />
      <Row isWrapping>
        <PlateLabel plate={fleet.vehiclePlate} />
        <Facts items={[t(`vehicleKind.${fleet.vehicleKind}`), getCityName(fleet.city)]} />
      </Row>
      <MatchReasons match={match} org={fleet.org} />
      {!match.hasBid && (
        <Button
          variant="secondary"
          icon={match.isInvited ? 'checkmark' : 'paper-plane-outline'}
          label={t(
            match.isInvited
              ? 'fleet.invited'
              : load.broadcast
                ? 'matches.inviteToBid'
                : 'matches.inviteToBook',
          )}
          isDisabled={match.isInvited}
          isPending={inviteFleet.isPending}
          onPress={sendInvitation}
        />
      )}
    </Card>
  );
}

/** @param {{ load: Load }} props */
export function LoadMatches({ load, query }) {
  const { t } = useTranslation();
  return (
    <QueryView query={query} isInline skeleton={<Skeleton cardCount={2} />}>
      {() =>
        query.items.length === 0 ? (
          <EmptyState
            icon="bus-outline"
            title={t('matches.noFleetsTitle')}
            message={t('matches.noFleetsMessage')}
          />
        ) : (
          query.items.map((match) => <FleetMatchCard key={match.id} match={match} load={load} />)
        )
      }
    </QueryView>
  );
}

/**
 * The loads with which an import or export could share a container; nothing when there are none.
 * @param {{ load: Load }} props
 */
export function ReuseOptions({ load }) {
  const { t } = useTranslation();
  const { items } = useReuseOptions(load.id, {
    enabled: load.movement !== 'domestic' && Boolean(load.shippingLine),
  });
  if (items.length === 0) return null;
  return (
    <Section title={t('reuse.title')}>
      {items.map((option) => (
        <Card key={option.loadId}>
          <OrgLink
            org={option.org}
            trailing={<Tag tone="success" label={t('returnLoads.saves', { distance: option.savedKm })} />}
          />
          <Text>
            {t(`reuse.${load.movement}`, {
              reference: option.reference,
              city: getCityName(option.city),
              date: option.handoverDate,
            })}
          </Text>
        </Card>
      ))}
      <Notice message={t('reuse.approval', { line: load.shippingLine })} />
    </Section>
  );
}
