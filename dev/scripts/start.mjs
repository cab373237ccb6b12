// `npm run dev`: the dev server, Metro for a phone, and the browser preview. Arguments go to the dev server.
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import which from 'which';

const HOST = process.env.HOST ?? '127.0.0.1';
const PORT = process.env.PORT ?? '8080';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function findPhoneAddress() {
  if (HOST !== '0.0.0.0') return HOST;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

if (!which.sync('cargo', { nothrow: true })) {
  console.error('cargo is not on PATH. Install Rust from https://rustup.rs, then run this again.');
  process.exit(1);
}

console.log('Building the server. The first build takes several minutes.');
const build = spawnSync('cargo', ['build', '--locked', '--bin', 'haulyard-dev'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (build.status !== 0) process.exit(1);

const phoneApiUrl = `http://${findPhoneAddress()}:${PORT}`;
console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  API               ${phoneApiUrl}
  Metro for a phone http://${findPhoneAddress()}:${METRO_PORT}

Press Ctrl-C to stop.
`);

const expoEnv = { BROWSER: 'none', EXPO_NO_TELEMETRY: '1' };
const { result } = concurrently(
  [
    {
      name: 'server',
      command: `cargo run --quiet --bin haulyard-dev -- ${process.argv.slice(2).join(' ')}`,
      cwd: 'server',
      env: { HOST, PORT },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...expoEnv, API_URL: phoneApiUrl },
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: { ...expoEnv, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => (process.exitCode = 1));
