import { PartnerAccessScreen } from './PartnerAccessScreen';
import { WebhookScreen } from './WebhookScreen';

export const partnerScreens = {
  PartnerAccess: PartnerAccessScreen,
  Webhook: WebhookScreen,
};
