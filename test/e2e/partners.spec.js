import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { callApi, createOrg, postLoad } from './support/api';
import { expect, test } from './support/fixtures';

async function startReceiver() {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ body: await text(request), headers: request.headers });
    response.writeHead(204).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/events`, requests };
}

test('a partner posts a load with a key and verifies its webhook', async ({ openPhone }) => {
  const receiver = await startReceiver();
  const owner = await openPhone({
    account: await createOrg('shipper', 'Son Cement'),
    path: '/partner-access',
  });
  await owner.tap('New API key');
  await owner.fill('What will use it', 'ERP');
  await owner
    .getControl('Loads, bids and contracts', 'radiogroup')
    .getByRole('radio', { name: 'Read and write' })
    .click();
  await owner.capture('api-key');
  await owner.tap('Create key');
  const token = await owner.getText(/^hy_/).textContent();
  await owner.capture('api-key-token');
  await owner.tap('Close');
  await owner.tap('Webhooks', 'tab');
  await owner.tap('New webhook');
  await owner.fill('Address', receiver.url);
  await owner.tap('Add');
  const secret = await owner.getText(/^whsec_/).textContent();
  await owner.tap('Close');

  const load = await postLoad({ call: (method, path, body) => callApi(method, path, body, token) });
  await expect.poll(() => receiver.requests.length).toBe(1);
  const [{ body, headers }] = receiver.requests;
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({
    type: 'load.status',
    data: { loadId: load.id },
  });

  await owner.tap(/^http:/);
  await owner.tap('Send a test event');
  await expect(owner.getText(/HTTP 204/)).toHaveCount(2);
  await owner.capture('webhook');
});
