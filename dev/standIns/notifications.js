/** Logs what a phone would show. Alerts still reach the inbox. The tour sets `refusesAlerts`. */
export const notifications = {
  getPermission: async () => (localStorage.getItem('refusesAlerts') ? 'denied' : 'granted'),
  enableAlerts: async () => {},
  presentAlert: async ({ body }) => console.info(`Phone alert: ${body}`),
  dismissAlerts: async () => {},
  subscribeToTaps: () => () => {},
};
