export const languages = ['en', 'zh-Hans'] as const;

export type Language = (typeof languages)[number];
