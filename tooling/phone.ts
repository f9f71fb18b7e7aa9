import { networkInterfaces } from 'node:os';
import { expo } from './expo';

// To a phone, localhost is the phone itself.
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
const backend =
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${lanAddress ?? 'localhost'}:${process.env.PORT ?? 3000}`;

console.log(`The app will call ${backend}. Start that with: HOST=0.0.0.0 npm run demo`);
await expo(['start', ...process.argv.slice(2)], { EXPO_PUBLIC_API_URL: backend });
