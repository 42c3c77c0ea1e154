export const DEMO_MEMBER_ID = 9900001;

export interface FakeArchiveServer {
  url: string;
  close(): Promise<void>;
}

export function startFakeArchiveServer(): Promise<FakeArchiveServer> {
  return Promise.resolve({ url: 'http://archive.invalid', close: () => Promise.resolve() });
}
