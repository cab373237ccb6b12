import { InvoiceScreen } from './InvoiceScreen';
import { PayScreen } from './PayScreen';
import { PaymentScreen } from './PaymentScreen';
import { PayoutAccountScreen } from './PayoutAccountScreen';

export const moneyScreens = {
  Invoice: InvoiceScreen,
  Pay: PayScreen,
  Payment: PaymentScreen,
  PayoutAccount: PayoutAccountScreen,
};
