export const settings = {
  sections: { connections: 'Connections', appearance: 'Appearance', privacy: 'Privacy and data' },
  providers: 'Providers',
  toolServers: 'Tool servers',
  errorCount_one: '{{count, number}} error',
  errorCount_other: '{{count, number}} errors',
  defaultModel: 'Default model',
  modelMissing: 'Model missing',
  persona: 'You in roleplay',
  language: {
    title: 'Language',
    system: 'System',
    note: 'Your chats and the models’ replies aren’t translated.',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  systemBackupNote:
    'Your data is left out of iCloud and Android backups. Export a backup before you change phones.',
  footer: 'Keyfold {{version}} · No account, no analytics',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    privacy: 'Privacy promise',
    statements: {
      collection: {
        title: 'We collect nothing',
        description: 'Keyfold has no account, no analytics, no crash reports and no server.',
      },
      storage: {
        title: 'Your data is stored on this phone',
        description: 'Chats, documents, characters and images aren’t synced anywhere.',
      },
      keys: {
        title: 'Keys are kept in the secure keystore',
        description: 'A backup holds them only if you ask, and is then encrypted.',
      },
      network: {
        title: 'You choose who is contacted',
        description: 'Requests go to the hosts you add. Network activity lists every one.',
      },
    },
    providerNote:
      'What you send to a provider or a tool server is covered by its own privacy policy.',
  },
  licenses: {
    title: 'Open-source licences',
    search: 'Search packages',
    noMatch: 'No package matches',
  },
};
