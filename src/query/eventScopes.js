/** The query scopes that each socket event makes stale. */
export const EVENT_SCOPES = {
  'appointment.changed': ['gate'],
  'bid.created': ['bids', 'loads', 'home'],
  'bid.status': ['bids', 'loads', 'home'],
  'contract.status': ['contracts', 'loads', 'home'],
  'driver.face_changed': ['fleet', 'gate'],
  'invitation.answered': ['fleet'],
  'load.status': ['loads', 'bids', 'home'],
  'notification.created': ['notifications', 'invitations'],
  'track.eta': ['shipments'],
  'track.updated': ['shipments'],
  'trip.status': ['trips', 'money', 'fleet', 'home'],
  'yard.changed': ['yard', 'gate'],
  'yard.orders': ['yard'],
};
