/** For each `recordType` of an alert or a task: the arguments of `navigate` that open it, and its icon. */
export const RECORD_TYPES = {
  appointment: { icon: 'calendar-outline', getRoute: (appointmentId) => ['Appointment', { appointmentId }] },
  company: { icon: 'shield-checkmark-outline', getRoute: () => ['Company'] },
  contract: { icon: 'document-text-outline', getRoute: (contractId) => ['Contract', { contractId }] },
  due: { icon: 'wallet-outline', getRoute: (tripId) => ['Pay', { tripId }] },
  invitation: { icon: 'mail-outline', getRoute: () => ['Tabs', { screen: 'Account' }, { pop: true }] },
  invoice: { icon: 'receipt-outline', getRoute: (tripId) => ['Invoice', { tripId }] },
  load: {
    icon: 'pricetags-outline',
    getRoute: (loadId, params) => ['Load', { loadId, bidId: params?.bidId }],
  },
  load_matches: { icon: 'bus-outline', getRoute: (loadId) => ['Load', { loadId, view: 'matches' }] },
  payment: { icon: 'wallet-outline', getRoute: (paymentId) => ['Payment', { paymentId }] },
  payout_account: { icon: 'business-outline', getRoute: () => ['PayoutAccount'] },
  profile: { icon: 'star-outline', getRoute: (orgId) => ['Profile', { orgId }] },
  shipment: { icon: 'boat-outline', getRoute: (reference) => ['TrackContainer', { reference }] },
  support: { icon: 'chatbubbles-outline', getRoute: () => ['SupportChat'] },
  trip: { icon: 'navigate-outline', getRoute: (tripId) => ['Trip', { tripId }] },
};

/** Opens the record that an alert or a task names. One that names none opens nothing. */
export function openRecord(navigation, { recordType, recordId, params }) {
  const route = RECORD_TYPES[recordType]?.getRoute(recordId, params);
  if (route) navigation.navigate(...route);
}
