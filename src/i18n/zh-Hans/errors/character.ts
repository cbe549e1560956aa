import type { CharacterErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const characterErrors: ErrorTexts<CharacterErrorCode> = {
  card_not_recognized: { title: '无法识别的角色卡', description: '该文件中没有角色卡数据。' },
  card_format_invalid: {
    title: '无法识别的角色卡',
    description: '该文件既不是 PNG，也不是有效的 UTF-8 JSON。',
  },
  card_too_large: { title: '角色卡过大', description: '角色卡文件不能超过 {{maxMegabytes}} MB。' },
  card_text_too_large: {
    title: '角色卡过大',
    description: '角色卡中的文本不能超过 {{maxMegabytes}} MB。',
  },
};
