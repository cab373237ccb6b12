import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  /**
   * Copies a photo out of the cache directory, which the system may empty. Returns a name and not a URI,
   * because iOS moves the document directory when the app is updated.
   */
  async keepFile(uri) {
    const name = `${randomUUID()}${new File(uri).extension}`;
    await new File(uri).copy(new File(Paths.document, name));
    return name;
  },

  getKeptUri: (name) => new File(Paths.document, name).uri,

  deleteKeptFile(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },

  getByteCount: async (uri) => new File(uri).size,

  /** The value that `FormData` takes for the file at `uri`, or null if the file is gone. */
  async toFormPart(uri) {
    const file = new File(uri);
    return file.exists ? { uri, name: file.name, type: file.type || 'application/octet-stream' } : null;
  },

  /** Opens the system's share sheet for a file with these bytes. */
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};

/** Writes a base64 PNG data URL to the cache directory, and returns the file's URI. */
export function writePngDataUrl(dataUrl) {
  const file = new File(Paths.cache, `${randomUUID()}.png`);
  file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' });
  return file.uri;
}
