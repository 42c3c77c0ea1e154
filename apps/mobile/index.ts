import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { nativeAdapters } from './src/adapters/native-adapters.ts';
import { App } from './src/app.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl }));
