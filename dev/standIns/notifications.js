/** Logs what a phone would show. Alerts still reach the inbox. */
export const notifications = {
  getPermission: async () => 'granted',
  enableAlerts: async () => {},
  presentAlert: async ({ body }) => console.info(`Phone alert: ${body}`),
  dismissAlerts: async () => {},
  subscribeToTaps: () => () => {},
};
