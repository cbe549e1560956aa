export { createTextResult, defineFakeTool, type FakeTool } from './fakeTool';
export {
  startFakeToolServer,
  type FakeToolServer,
  type FakeToolServerOptions,
} from './startFakeToolServer';
export { generateTools } from './generateTools';
