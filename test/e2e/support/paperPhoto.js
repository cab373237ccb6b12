/** A 12-megapixel JPEG of an A4 page of 10-point print, with a sensor's noise, as a file for `pickFromGallery`. */
export async function drawPaperPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    const context = canvas.getContext('2d');
    const paper = context.createImageData(canvas.width, canvas.height);
    paper.data.forEach((_, index) => (paper.data[index] = index % 4 === 3 ? 255 : 215 + Math.random() * 40));
    context.putImageData(paper, 0, 0);
    context.font = '50px sans-serif';
    const text =
      'Received one container CSQU 305438 3, seal 004217, 24 tonnes of granules, in good condition.';
    for (let line = 1; line < 48; line += 1) context.fillText(`${line}. ${text}`, 150, line * 82);
    return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
  });
  return { name: 'paper.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

/** From an open camera sheet. */
export async function pickFromGallery(phone, file) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('From gallery');
  await (await chooser).setFiles(file);
}

/** The size in bytes of a form's first photo. */
export function measurePhoto(phone) {
  return phone
    .getControl('Photo 1', 'img')
    .evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
}
