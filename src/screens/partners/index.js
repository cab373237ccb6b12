import { PartnerAccessScreen, WebhookScreen } from './PartnerScreens';

export const partnerScreens = {
  PartnerAccess: PartnerAccessScreen,
  Webhook: WebhookScreen,
};
