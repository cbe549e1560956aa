import type { markdown as english } from '../en/markdown';

export const markdown: typeof english = {
  citation: '来源 {{number}}',
  code: { copy: '复制代码', plainText: '文本' },
  image: '图片',
  task: { checked: '已完成', unchecked: '未完成' },
  link: {
    webTitle: '打开此链接？',
    emailTitle: '撰写邮件？',
    open: '打开',
    failed: '这部手机上没有可以打开该链接的应用',
  },
};
