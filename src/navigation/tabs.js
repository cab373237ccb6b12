import { AccountScreen } from '../screens/account/AccountScreen';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { AdminMoneyScreen } from '../screens/admin/AdminMoneyScreen';
import { ReviewScreen } from '../screens/admin/ReviewScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { GatePassScreen } from '../screens/gate/GatePassScreen';
import { GateScreen } from '../screens/gate/GateScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MarketScreen } from '../screens/loads/MarketScreen';
import { WalletScreen } from '../screens/money/WalletScreen';
import { TrackTabScreen } from '../screens/shipments/WatchListScreens';
import { InboxScreen } from '../screens/support/InboxScreen';
import { SupportTabScreen } from '../screens/support/SupportScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { YardHomeScreen } from '../screens/yard/YardHomeScreen';
import { YardScreen } from '../screens/yard/YardScreen';

/** Every tab, by route name. Its label is `tabs.<name>`, and `icon` is the filled Ionicons name. */
export const TABS = {
  Account: { icon: 'person', component: AccountScreen },
  AdminHome: { icon: 'grid', component: AdminHomeScreen },
  AdminMoney: { icon: 'wallet', component: AdminMoneyScreen },
  DriverHome: { icon: 'navigate', component: DriverHomeScreen },
  Gate: { icon: 'scan', component: GateScreen },
  GatePass: { icon: 'ticket', component: GatePassScreen },
  Help: { icon: 'help-buoy', component: SupportTabScreen },
  Home: { icon: 'grid', component: HomeScreen },
  Inbox: { icon: 'chatbubbles', component: InboxScreen },
  Market: { icon: 'storefront', component: MarketScreen },
  Track: { icon: 'boat', component: TrackTabScreen },
  Review: { icon: 'shield-checkmark', component: ReviewScreen },
  Trips: { icon: 'navigate', component: TripsScreen },
  Wallet: { icon: 'wallet', component: WalletScreen },
  Yard: { icon: 'layers', component: YardScreen },
  YardHome: { icon: 'grid', component: YardHomeScreen },
};
