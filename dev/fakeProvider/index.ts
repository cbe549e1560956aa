export { FAKE_PROVIDER_KEY, fakeModels } from './models';
export type { HeldReply } from './script';
export { startFakeProvider, type FakeProvider } from './startFakeProvider';
export type { FakeReply, RecordedRequest } from './types';
