// `npm run dev`: starts the API, Metro for phones and the browser preview. The argument names the
// API's Python module. When one process exits, the others stop.
import { concurrently } from 'concurrently';

const apiModule = process.argv[2];
const apiPort = process.env.API_PORT ?? '8000';
const previewQuery = process.env.API_PORT ? `?apiPort=${apiPort}` : '';

// Offline mode skips Expo's version check and account lookup, which fail without a network.
const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_PORT: apiPort,
};

console.log(`Browser preview:  http://localhost:8082/${previewQuery}`);
console.log('Metro for phones: http://localhost:8081');

const { result } = concurrently(
  [
    {
      command: `poetry -P services/api run python -m ${apiModule}`,
      env: { API_PORT: apiPort },
      raw: true,
    },
    // Raw output keeps Metro's QR code and keyboard commands.
    { command: 'expo start --port 8081', cwd: 'mobile-app', env: expoEnvironment, raw: true },
    {
      name: 'preview',
      command: 'expo start --port 8082',
      cwd: 'dev/preview',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});
