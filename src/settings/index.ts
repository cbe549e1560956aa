export { appSettingsSchema, themeSettings, type AppSettings } from './appSettings';
export { loadLicenseNotices, type LicenseNotice } from './licenseNotices';
export { resolveLanguage } from './resolveLanguage';
export { loadSettingsStore, type SettingsStore } from './settingsStore';
