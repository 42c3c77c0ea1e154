import { App } from '@tune-tracker/mobile/app.tsx';
import { registerRootComponent } from 'expo';
import { createPreviewAdapters } from './adapters/preview-adapters.ts';

const device = globalThis.simulatedDevice;
const adapters = createPreviewAdapters(device);

const apiUrl = device?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; run `npm run dev:preview`');

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
