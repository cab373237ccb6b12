const fetchBlob = async (uri) => (await fetch(uri)).blob();

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in localStorage as data URLs, so that they survive a reload. */
export const files = {
  async keepFile(uri) {
    const name = `file.${crypto.randomUUID()}`;
    localStorage.setItem(name, await readDataUrl(await fetchBlob(uri)));
    return name;
  },
  getKeptUri: (name) => localStorage.getItem(name),
  deleteKeptFile: (name) => localStorage.removeItem(name),
  getByteCount: async (uri) => (await fetchBlob(uri)).size,
  toFormPart: fetchBlob,
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
