/** Serves the production entry to a development build, pointed at this computer's API. */

import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const address = Object.values(networkInterfaces())
  .flat()
  .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? (address && `http://${address}:8000`);

if (!apiUrl) {
  console.error('This computer has no network address. Join the network that the phone is on.');
  process.exit(1);
}
console.log(`The phone will use the API at ${apiUrl}`);
const { status } = spawnSync('expo start --dev-client', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
});
process.exit(status ?? 1);
