import { CarrierLinkFormScreen } from './CarrierLinkFormScreen';
import { CarrierLinkScreen } from './CarrierLinkScreen';
import { CarrierLinksScreen } from './CarrierLinksScreen';
import { LineOrdersScreen } from './LineOrdersScreen';

export const carrierScreens = {
  CarrierLink: CarrierLinkScreen,
  CarrierLinkForm: CarrierLinkFormScreen,
  CarrierLinks: CarrierLinksScreen,
  LineOrders: LineOrdersScreen,
};
