import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { i18next } from '../../src/i18n';
import { buildOrg, buildPage, buildUser } from '../support/records';
import { renderApp } from '../support/renderApp';

const SERVER_DIRECTORY = 'server/src';

function listJobKinds() {
  return readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.rs'))
    .flatMap((file) => [
      ...readFileSync(path.join(SERVER_DIRECTORY, file), 'utf8').matchAll(/const KIND: .* = "(\w+)"/g),
    ])
    .map((match) => match[1]);
}

test.each(listJobKinds())('a failed %s job has a name', (kind) => {
  expect(i18next.exists(`admin.job.${kind}`)).toBe(true);
});

test('a transfer for two trips shows its whole amount', async () => {
  const payment = {
    id: 'payment',
    amount: 100_000,
    transferAmount: 250_000,
    transferTripReferences: ['T-20001', 'T-20002'],
    payer: buildOrg(),
    payee: buildOrg(),
    createdAt: '2026-06-15T04:30:00Z',
  };
  await renderApp({
    user: buildUser(['admin']),
    routes: { 'GET /admin/reported-payments': buildPage([payment]) },
    route: ['Tabs', { screen: 'AdminMoney', params: { view: 'payments' } }],
  });
  expect(screen.getByText('₹2,500')).toBeOnTheScreen();
});
