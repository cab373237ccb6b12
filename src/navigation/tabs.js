import { AccountScreen } from '../screens/account/AccountScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { GatePassScreen } from '../screens/gate/GatePassScreen';
import { GateScreen } from '../screens/gate/GateScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MarketScreen } from '../screens/loads/MarketScreen';
import { WalletScreen } from '../screens/money/WalletScreen';
import { TrackTabScreen } from '../screens/shipments/WatchListScreens';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { YardHomeScreen } from '../screens/yard/YardHomeScreen';
import { YardScreen } from '../screens/yard/YardScreen';

/** Every tab, by route name. Its label is `tabs.<name>`, and `icon` is the filled Ionicons name. */
export const TABS = {
  Account: { icon: 'person', component: AccountScreen },
  DriverHome: { icon: 'navigate', component: DriverHomeScreen },
  Gate: { icon: 'scan', component: GateScreen },
  GatePass: { icon: 'ticket', component: GatePassScreen },
  Home: { icon: 'grid', component: HomeScreen },
  Market: { icon: 'storefront', component: MarketScreen },
  Track: { icon: 'boat', component: TrackTabScreen },
  Trips: { icon: 'navigate', component: TripsScreen },
  Wallet: { icon: 'wallet', component: WalletScreen },
  Yard: { icon: 'layers', component: YardScreen },
  YardHome: { icon: 'grid', component: YardHomeScreen },
};
