export { fakeModels } from './models';
export { startFakeProvider, type FakeProvider } from './startFakeProvider';
