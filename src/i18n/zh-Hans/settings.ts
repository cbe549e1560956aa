import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { connections: '连接', appearance: '外观', privacy: '隐私与数据' },
  providers: '服务商',
  toolServers: '工具服务器',
  errorCount_one: '{{count, number}} 个异常',
  errorCount_other: '{{count, number}} 个异常',
  defaultModel: '默认模型',
  modelMissing: '模型缺失',
  persona: '你的扮演身份',
  language: { title: '语言', system: '跟随系统', note: '你的对话和模型的回复不会被翻译。' },
  theme: { title: '主题', system: '跟随系统', light: '浅色', dark: '深色' },
  systemBackupNote: '你的数据不会进入 iCloud 或 Android 系统备份。换手机前请先导出备份。',
  footer: 'Keyfold {{version}} · 无需账号，不收集任何数据',
  about: {
    title: '关于',
    version: '版本 {{version}}',
    privacy: '隐私承诺',
    statements: {
      collection: {
        title: '我们不收集任何数据',
        description: 'Keyfold 没有账号、统计分析和崩溃报告，也没有自己的服务器。',
      },
      storage: {
        title: '数据保存在这部手机上',
        description: '对话、文档、角色和图片不会同步到任何地方。',
      },
      keys: {
        title: '密钥存放在安全密钥库',
        description: '只有你选择包含密钥时，密钥才会写入备份，且备份必定加密。',
      },
      network: {
        title: '连接谁，由你决定',
        description: '请求发往你添加的主机，每个主机都会列在“网络活动”中。',
      },
    },
    providerNote: '你发送给服务商或工具服务器的内容，适用对方的隐私政策。',
  },
  licenses: {
    title: '开源许可',
    search: '搜索软件包',
    noMatch: '没有匹配的软件包',
  },
};
