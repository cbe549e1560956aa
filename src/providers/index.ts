export type * from './chatProvider';
export { createEmptyReply, reduceReply, type ChatReply } from './chatReply';
export * from './forms/fieldSchemas';
export {
  createModelSettingsForm,
  modelParametersSchema,
  modelSettingsSchema,
  parameterRanges,
  reasoningEfforts,
  type ModelSettings,
  type ModelSettingsForm,
} from './forms/modelSettingsForm';
export {
  createProviderForm,
  createProviderFormSchema,
  getChatUrl,
  isKeyMovingToNewOrigin,
  type ProviderForm,
} from './forms/providerForm';
export { openProvider } from './openProvider';
export * from './presets';
export * from './providerInfo';
export {
  addModel,
  deleteModel,
  findModel,
  getModel,
  listModels,
  updateModel,
  type ModelChanges,
} from './storage/modelRows';
export {
  findProvider,
  getProvider,
  listProviders,
  type ProviderSummary,
} from './storage/providerRows';
export { deleteProvider, loadProviderForm, saveProvider } from './storage/providerStorage';
export { testProvider, type ProviderTestResult } from './testProvider';
