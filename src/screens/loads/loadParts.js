import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { LoadOverview } from '../../components/LoadCard';
import { TripCard } from '../../components/TripCard';
import { StatusTag } from '../../components/labels';
import { RouteMap } from '../../components/map/RouteMap';
import { ListRow, RowGroup } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { useTrips } from '../../hooks/trips';
import { formatLane } from '../../lib/labels';
import { MODE_ICONS } from '../../lib/legs';
import { spacing } from '../../theme';

/** @typedef {import('../../api/generated/client').Load} Load */

const MAX_MAP_HEIGHT = 200;
/** Of the window's height, so that the first bid shows on a small phone. */
const MAP_SHARE = 0.23;

/** @param {{ load: Load }} props */
export function LoadHeader({ load }) {
  const { t } = useTranslation();
  const height = Math.min(MAX_MAP_HEIGHT, useWindowDimensions().height * MAP_SHARE);
  return (
    <>
      <RouteMap key={`${load.id}-${load.version}`} record={load} style={[styles.map, { height }]} />
      <LoadOverview
        load={load}
        caption={<StatusTag type="load" status={load.status} />}
        factForDate={t('loads.advanceShare', { percent: load.advancePercent })}
      />
      {load.legs.length > 1 && (
        <RowGroup>
          {load.legs.map((leg) => (
            <ListRow
              key={leg.seq}
              icon={MODE_ICONS[leg.mode]}
              title={formatLane({ origin: leg.from, destination: leg.to })}
              subtitle={t(`mode.${leg.mode}`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/**
 * The viewer's own trips from this load.
 * @param {{ load: Load }} props
 */
export function LoadTrips({ load }) {
  const trips = useTrips({ loadId: load.id, limit: 100 });
  return (
    <QueryView query={trips} isInline skeleton={<Skeleton cardCount={1} />}>
      {() => trips.items.map((trip) => <TripCard key={trip.id} trip={trip} />)}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: -spacing.lg },
});
