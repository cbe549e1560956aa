import type { settings as english } from '../en/settings';

export const settings: typeof english = { providers: '服务商', toolServers: '工具服务器' };
