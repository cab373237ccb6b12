import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18next } from '../../src/i18n';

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
