import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../components/figures';
import { Row } from '../../components/layout';
import { useOwnMatches } from '../../hooks/matches';
import { formatMoney } from '../../lib/money';
import { canCarryLoads, canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';

/** @param {import('../../api/generated/client').Home} home */
function buildTiles(t, { counts, wallet }, matchCount) {
  return {
    trips: {
      label: t('home.activeTrips'),
      icon: 'navigate-outline',
      value: counts.activeTripCount,
      note:
        counts.signalLostCount > 0
          ? t('home.signalLost', { count: counts.signalLostCount })
          : t('home.bookedOrMoving'),
      noteColor: counts.signalLostCount > 0 ? 'warning' : undefined,
      route: ['Trips'],
    },
    loads: {
      label: t('home.openLoads'),
      icon: 'cube-outline',
      value: counts.listedLoadCount,
      note: t('home.onTheMarket'),
      route: ['Market', { view: 'posted' }],
    },
    receivedBids: {
      label: t('home.openBids'),
      icon: 'pricetags-outline',
      value: counts.receivedBidCount,
      note: t('home.onYourLoads'),
      noteColor: counts.receivedBidCount > 0 ? 'success' : undefined,
      route: ['Market', { view: 'posted' }],
    },
    placedBids: {
      label: t('home.openBids'),
      icon: 'pricetags-outline',
      value: counts.placedBidCount,
      note:
        counts.placedBidEndingTodayCount > 0
          ? t('home.endingToday', { count: counts.placedBidEndingTodayCount })
          : t('home.placedByYou'),
      route: ['Market', { view: 'bids' }],
    },
    receivable: {
      label: t('wallet.toReceive'),
      icon: 'wallet-outline',
      value: formatMoney(wallet.receivableAmount),
      note: t('wallet.tripCount', { count: wallet.receivableCount }),
      route: ['Wallet'],
    },
    payable: {
      label: t('wallet.toPay'),
      icon: 'card-outline',
      value: formatMoney(wallet.payableAmount),
      note: t('wallet.tripCount', { count: wallet.payableCount }),
      route: ['Wallet'],
    },
    vehicles: {
      label: t('home.freeTrailers'),
      icon: 'bus-outline',
      value: counts.freeVehicleCount,
      note: t('home.ofFleet', { count: counts.vehicleCount }),
      route: ['Fleet'],
      ...(matchCount > 0 && {
        note: t('matches.loadCount', { count: matchCount }),
        noteColor: 'success',
        route: ['FleetPosts'],
      }),
    },
  };
}

function listTileRows(user) {
  if (!canCarryLoads(user))
    return [
      ['trips', 'receivedBids'],
      ['payable', 'loads'],
    ];
  if (!canPostLoads(user))
    return [
      ['trips', 'placedBids'],
      ['receivable', 'vehicles'],
    ];
  return [
    ['trips', 'vehicles'],
    ['loads', 'placedBids'],
    ['receivable', 'payable'],
  ];
}

export function HomeFigures({ home, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const tiles = buildTiles(t, home, useOwnMatches({ enabled: canCarryLoads(user) }).items.length);
  return listTileRows(user).map((names) => (
    <Row key={names[0]} gap="md" align="stretch">
      {names.map((name) => (
        <FigureTile key={name} {...tiles[name]} onPress={() => navigation.navigate(...tiles[name].route)} />
      ))}
    </Row>
  ));
}
