import { SEEDED, signInByApi } from './support/api';
import { expect, test } from './support/fixtures';
import { dragFinger, pinchFingers, twistFingers } from './support/touch';

async function openBlock(openPhone) {
  const phone = await openPhone({ account: await signInByApi(SEEDED.yard), path: '/yard', hasTouch: true });
  const viewport = phone.getControl(/^Block /, 'img');
  const drawing = viewport.locator('svg');
  await expect(drawing).toBeVisible();
  return { phone, viewport, drawing, fitted: await drawing.boundingBox() };
}

test('a pinch zooms into the block', async ({ openPhone }) => {
  const { phone, viewport, drawing, fitted } = await openBlock(openPhone);
  await pinchFingers(viewport, 40, 140);
  expect((await drawing.boundingBox()).width).toBeGreaterThan(fitted.width * 2);
  await phone.capture('yard-pinched');
});

test('a drag moves a zoomed block', async ({ openPhone }) => {
  const { viewport, drawing } = await openBlock(openPhone);
  await pinchFingers(viewport, 40, 140);
  const { x } = await drawing.boundingBox();
  await dragFinger(viewport, 100, 0);
  expect((await drawing.boundingBox()).x).toBeGreaterThan(x + 60);
});

test('pinching back shows the whole block', async ({ openPhone }) => {
  const { viewport, drawing, fitted } = await openBlock(openPhone);
  await pinchFingers(viewport, 60, 140);
  await pinchFingers(viewport, 150, 20);
  expect(await drawing.boundingBox()).toEqual(fitted);
});

test('a twist turns the block by a quarter, and the opposite twist turns it back', async ({ openPhone }) => {
  const { phone, viewport, drawing } = await openBlock(openPhone);
  const bounds = await drawing.getAttribute('viewBox');
  await phone.capture('yard-fitted');
  await twistFingers(viewport, 1);
  await expect(drawing).not.toHaveAttribute('viewBox', bounds);
  await phone.capture('yard-twisted');
  await twistFingers(viewport, -1);
  await expect(drawing).toHaveAttribute('viewBox', bounds);
});

test('a tap on a zoomed and moved block opens the container under the finger', async ({ openPhone }) => {
  const { phone, viewport } = await openBlock(openPhone);
  await pinchFingers(viewport, 40, 140);
  await dragFinger(viewport, 40, 40);
  await viewport.tap();
  await expect(phone.getControl(/^[A-Z]{4} \d{6} \d/)).toBeVisible();
  await phone.capture('yard-tapped');
});
