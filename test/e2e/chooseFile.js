/** Taps the button named `label`, and answers its file picker with a text file. */
export async function chooseFile(phone, label, fileName, text) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(label);
  await (await chooser).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
