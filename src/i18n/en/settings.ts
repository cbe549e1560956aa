export const settings = { providers: 'Providers', toolServers: 'Tool servers' };
