/**
 * What the app needs from the device. `phoneDevice` has the real adapters.
 *
 * @typedef {object} Device
 * @property {string} apiUrl
 * @property {string} deviceName Shown in the list of signed-in devices.
 * @property {typeof import('./secureStore').secureStore} secureStore
 * @property {typeof import('./files').files} files
 * @property {typeof import('./location').location} location
 * @property {typeof import('./notifications').notifications} notifications
 * @property {(url: string, token: string) => WebSocket} openSocket
 * @property {(text: string) => Promise<unknown>} shareText
 * @property {(error: Error) => void} reportCrash
 * @property {React.ComponentType | null} MapView Null when no map is available.
 * @property {React.ComponentType} DateTimePicker
 * @property {React.ComponentType} SignaturePad
 * @property {React.ComponentType} [SignInAccessory] Rendered under the sign-in form.
 */

/** @type {Device} */
let currentDevice;

/** @param {Device} device */
export function installDevice(device) {
  currentDevice = device;
}

export function getDevice() {
  return currentDevice;
}
