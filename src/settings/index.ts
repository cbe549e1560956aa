export { appSettingsSchema, type AppSettings } from './appSettings';
export { resolveLanguage } from './resolveLanguage';
export { loadSettingsStore, type SettingsStore } from './settingsStore';
