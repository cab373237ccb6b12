import { callApi } from './api';

/** Steps on screen that several journeys take. */

export async function readLatestCode(number) {
  const { items } = await callApi('GET', `/dev/sms?phone=${number}`);
  return items.find((message) => message.code).code;
}

export async function signInOnScreen(phone, number) {
  await phone.fill('Mobile number', number);
  await phone.tap('Send code');
  await phone.expectText('Enter your code');
  await phone.fill('6-digit code', await readLatestCode(number));
  await phone.tap('Sign in');
}

export async function takeDriverSteps(phone, ...labels) {
  for (const label of labels) {
    await phone.tap(label);
    await phone.confirm('Yes');
  }
}

/** From the POD screen that "Delivered" opens. */
export async function capturePod(phone, receiverName) {
  await phone.takePhoto();
  await phone.fill('Receiver’s name', receiverName);
  await phone.drawSignature();
  await phone.capture('pod-capture');
  await phone.tap('Confirm delivery');
  await phone.expectText('Delivery recorded');
}
