import { getDevice } from '../device/currentDevice';
import { expireSession, useSessionStore } from '../session/sessionStore';
import { ApiError } from './errors';
import { Api, HttpClient } from './generated/client';

const REQUEST_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 90_000;

export const httpClient = new HttpClient({ timeout: REQUEST_TIMEOUT_MS });

/** The generated client. It does not encode path parameters, so encode any that a user typed. */
export const api = new Api(httpClient);

function buildAuthorization() {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

httpClient.instance.interceptors.request.use(
  (config) => {
    config.baseURL = getDevice().apiUrl;
    config.headers.set('Authorization', buildAuthorization());
    config.headers.set('X-Device-Time', new Date().toISOString());
    return config;
  },
  null,
  { synchronous: true },
);

httpClient.instance.interceptors.response.use(null, (cause) => {
  const error = ApiError.fromAxios(cause);
  // A late reply to an earlier token must not end the current session.
  const isCurrentToken = cause.config?.headers.get('Authorization') === buildAuthorization();
  if (error.code === 'unauthenticated' && isCurrentToken) expireSession();
  throw error;
});

/** The request options that make a write safe to retry. */
export function withIdempotencyKey(key) {
  return { headers: { 'Idempotency-Key': key } };
}

/** The body and options with which a generated multipart method sends the local file at `uri`. */
export async function buildFileRequest(uri) {
  const part = await getDevice().files.toFormPart(uri);
  if (!part) throw new ApiError({ code: 'file_missing', status: 422 });
  const form = new FormData();
  form.append('file', part);
  return [form, { timeout: TRANSFER_TIMEOUT_MS }];
}

/** Whether `uri` is a URL from the server, as opposed to a file on the phone. */
export function isUploadUrl(uri) {
  return uri.startsWith('/uploads/');
}

/** Uploads a local file and returns its URL. A URL that is already an upload is returned as it is. */
export async function uploadFile(uri) {
  if (isUploadUrl(uri)) return uri;
  const { url } = await api.uploads.createUpload(...(await buildFileRequest(uri)));
  return url;
}

/**
 * Downloads a file and opens the share sheet.
 * @param {(options: object) => Promise<ArrayBuffer>} download Calls a generated method with these options.
 * @param {{ fileName: string, mimeType: string }} file
 */
export async function shareDownload(download, file) {
  const content = await download({ format: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS });
  await getDevice().files.shareFile({ ...file, bytes: new Uint8Array(content) });
}
