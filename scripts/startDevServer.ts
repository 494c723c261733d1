import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { runExpo } from './expoCli';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? '127.0.0.1';
}

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: process.env.PORT ?? '8081' },
    clear: { type: 'boolean', default: false },
    // Expo Go on an iPhone requires the CLI's Expo account, which offline mode never loads.
    online: { type: 'boolean', default: false },
  },
});

// Without a terminal, Expo prints neither address.
console.log(`Browser preview:  http://localhost:${values.port}`);
console.log(`Expo Go, SDK 57:  exp://${findLanAddress()}:${values.port}`);
console.log(values.online ? '' : 'For an iPhone:    npm run dev -- --online\n');

void runExpo(['start', 'dev', '--port', values.port, ...(values.clear ? ['--clear'] : [])], {
  isOnline: values.online,
});
