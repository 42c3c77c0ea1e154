import type { Endpoint } from '@tune-tracker/core/api/endpoint.ts';
import type { ErrorCode } from '@tune-tracker/core/api/errors.ts';
import type { SimulatedDevice } from '../preview/simulated-device.ts';
import type { NetworkState } from './network-proxy.ts';
import type { SignedInUser } from './server-client.ts';

type TextPattern = string | RegExp;
type Role = 'button' | 'checkbox' | 'progressbar' | 'radio' | 'tab';

/** What a scene can do, both in the browser preview and under Jest's native presets. */
export interface ScenePhone {
  /** Starts the app at the deep link `path`, signed in as `user` or else as a guest. */
  launchApp: (path: string, user?: SignedInUser) => Promise<void>;
  /** Sets permissions, position or microphone audio, before or after the launch. */
  updateDevice: (changes: Partial<SimulatedDevice>) => Promise<void>;
  /** Call it after the launch, which needs the network to load the page. */
  setNetworkState: (state: NetworkState) => Promise<void>;
  rotateToLandscape: () => Promise<void>;
  /** Answers each request to `endpoint` with the error `code`, by default INTERNAL_ERROR. */
  failEndpoint: (endpoint: Endpoint, code?: ErrorCode) => Promise<void>;
  /** Leaves each request to `endpoint` without a response. */
  hangEndpoint: (endpoint: Endpoint) => Promise<void>;
  /** The default `matchIndex` is -1: a sheet or a pushed screen follows what it covers. */
  pressControl: (name: TextPattern, role?: Role, matchIndex?: number) => Promise<void>;
  enterText: (label: TextPattern, text: string) => Promise<void>;
  /** Closes the top sheet without choosing anything in it. */
  dismissSheet: () => Promise<void>;
  /** Brings the element that holds `text` to the top of the screen. */
  scrollToText: (text: string) => Promise<void>;
  /** Scrolls the list that has a button named `rowName` from its start to `offset` points. */
  scrollList: (rowName: TextPattern, offset: number) => Promise<void>;
  /** A string matches any part of a text, in either case. */
  waitForText: (text: TextPattern) => Promise<void>;
  waitForControl: (name: TextPattern, role?: Role) => Promise<void>;
  /** Waits for a tune's row to have notation, which means that the tune library is saved. */
  waitForOpeningBars: () => Promise<void>;
  waitForSheetToClose: () => Promise<void>;
}

/** Matches the caption in a tune's row, such as "Reel · D major". */
export const TUNE_ROW_NAME = / · /;
