import { handlePositions } from '../../src/location/tracking';

const PERMISSION_NAMES = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };
const INTERVAL_MS = 60_000;

let timer = null;

function readPosition() {
  return new Promise((resolve) => {
    const toPosition = ({ coords }) => ({
      lat: coords.latitude,
      lng: coords.longitude,
      at: new Date().toISOString(),
    });
    navigator.geolocation.getCurrentPosition(
      (fix) => resolve(toPosition(fix)),
      () => resolve(null),
      { timeout: 2000 },
    );
  });
}

/** The browser's geolocation, which works only while the page is open. */
export const location = {
  getPermission: async () =>
    PERMISSION_NAMES[(await navigator.permissions.query({ name: 'geolocation' })).state],
  requestPermission: readPosition,
  switchOn: async () => {},
  async startUpdates() {
    const reportPosition = async () => handlePositions([await readPosition()].filter(Boolean));
    timer ??= setInterval(reportPosition, INTERVAL_MS);
    reportPosition();
  },
  async stopUpdates() {
    clearInterval(timer);
    timer = null;
  },
  findRecentPosition: async () => ((await location.getPermission()) === 'granted' ? readPosition() : null),
};
