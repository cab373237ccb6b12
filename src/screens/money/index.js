import { BillingScreen } from './BillingScreen';
import { CommissionsScreen } from './CommissionsScreen';
import { CounterpartyScreen } from './CounterpartyScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { PayScreen } from './PayScreen';
import { PaymentScreen } from './PaymentScreen';
import { PayoutAccountScreen } from './PayoutAccountScreen';
import { StatementScreen } from './StatementScreen';

export const moneyScreens = {
  Billing: BillingScreen,
  Commissions: CommissionsScreen,
  Counterparty: CounterpartyScreen,
  Invoice: InvoiceScreen,
  Pay: PayScreen,
  Payment: PaymentScreen,
  PayoutAccount: PayoutAccountScreen,
  Statement: StatementScreen,
};
