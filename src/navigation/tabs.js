import { AccountScreen } from '../screens/account/AccountScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MarketScreen } from '../screens/loads/MarketScreen';
import { WalletScreen } from '../screens/money/WalletScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';

/** Every tab, by route name. Its label is `tabs.<name>`, and `icon` is the filled Ionicons name. */
export const TABS = {
  Account: { icon: 'person', component: AccountScreen },
  DriverHome: { icon: 'navigate', component: DriverHomeScreen },
  Home: { icon: 'grid', component: HomeScreen },
  Market: { icon: 'storefront', component: MarketScreen },
  Trips: { icon: 'navigate', component: TripsScreen },
  Wallet: { icon: 'wallet', component: WalletScreen },
};
