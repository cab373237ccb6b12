import { accountScreens } from '../screens/account';
import { driverScreens } from '../screens/driver';
import { fleetScreens } from '../screens/fleet';
import { loadScreens } from '../screens/loads';
import { moneyScreens } from '../screens/money';
import { notificationScreens } from '../screens/notifications';
import { tripScreens } from '../screens/trips';

/** Every screen that opens over the tabs, by route name. Params are strings, so that each has a link. */
export const STACK_SCREENS = {
  ...accountScreens,
  ...driverScreens,
  ...fleetScreens,
  ...loadScreens,
  ...moneyScreens,
  ...notificationScreens,
  ...tripScreens,
};
