// `npm run generate`: rewrites server/.sqlx, server/openapi.json and the API client from the server's source.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateApi } from 'swagger-typescript-api';

// The query macros check SQL against a database of their own, rebuilt from the migrations.
const schemaUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/haulyard_dev');
schemaUrl.pathname += '_schema';

function runCargo(args, env) {
  return execFileSync('cargo', args, {
    cwd: 'server',
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

runCargo(['sqlx', 'database', 'reset', '-y', '--force'], { DATABASE_URL: schemaUrl.href });
runCargo(['sqlx', 'prepare', '--', '--package', 'haulyard-server', '--package', 'haulyard-dev', '--lib'], {
  DATABASE_URL: schemaUrl.href,
});
writeFileSync(
  'server/openapi.json',
  runCargo(['run', '--quiet', '--bin', 'haulyard-server', '--', 'print-openapi']),
);

await generateApi({
  input: path.resolve('server/openapi.json'),
  output: path.resolve('src/api/generated'),
  fileName: 'client.js',
  httpClientType: 'axios',
  toJS: true,
  unwrapResponseData: true,
  singleHttpClient: true,
  moduleNameFirstTag: true,
  generateUnionEnums: true,
  silent: true,
});
