import { accountScreens } from '../screens/account';
import { adminScreens } from '../screens/admin';
import { brokerScreens } from '../screens/brokers';
import { carrierScreens } from '../screens/carriers';
import { communityScreens } from '../screens/community';
import { contractScreens } from '../screens/contracts';
import { driverScreens } from '../screens/driver';
import { fleetScreens } from '../screens/fleet';
import { gateScreens } from '../screens/gate';
import { importScreens } from '../screens/imports';
import { loadScreens } from '../screens/loads';
import { matchScreens } from '../screens/matches';
import { moneyScreens } from '../screens/money';
import { notificationScreens } from '../screens/notifications';
import { partnerScreens } from '../screens/partners';
import { shipmentScreens } from '../screens/shipments';
import { supportScreens } from '../screens/support';
import { tripScreens } from '../screens/trips';
import { yardScreens } from '../screens/yard';

/** Every screen that opens over the tabs, by route name. Params are strings, so that each has a link. */
export const STACK_SCREENS = {
  ...accountScreens,
  ...adminScreens,
  ...brokerScreens,
  ...carrierScreens,
  ...communityScreens,
  ...contractScreens,
  ...driverScreens,
  ...fleetScreens,
  ...gateScreens,
  ...importScreens,
  ...loadScreens,
  ...matchScreens,
  ...moneyScreens,
  ...notificationScreens,
  ...shipmentScreens,
  ...partnerScreens,
  ...supportScreens,
  ...tripScreens,
  ...yardScreens,
};
