/** The OS keystore. Failures reject with `keystore_failed`. */
export interface Keystore {
  getSecret: (alias: string) => Promise<string | null>;
  /** Rejects an empty `secret`, which Android cannot store. */
  setSecret: (alias: string, secret: string) => Promise<void>;
  deleteSecret: (alias: string) => Promise<void>;
  listAliases: () => Promise<string[]>;
}

export interface SettingsStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  clear: () => Promise<void>;
}
