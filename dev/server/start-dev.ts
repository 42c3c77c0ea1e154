import { networkInterfaces } from 'node:os';
import { runCommand } from '@tune-tracker/server/cli/run-command.ts';
import { runDevApi } from './run-dev-api.ts';
import { runExpo } from './run-expo.ts';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}

await runCommand(async () => {
  // HOST selects the address on a computer that has several.
  const publicHost = process.env.HOST ?? getLanAddress();
  const apiUrl = await runDevApi(process.env.HOST ?? '0.0.0.0', publicHost);
  console.log('To open the app, scan the QR code below with a phone on the same network.\n');
  runExpo(new URL('../../apps/mobile', import.meta.url), [], {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  });
});
