import type { ChatErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const chatErrors: ErrorTexts<ChatErrorCode> = {
  model_missing: { title: '模型缺失', description: '该模型或其服务商已被删除，消息仍然保留。' },
  message_too_long: {
    title: '超出模型的长度上限',
    description:
      '约需 {{tokenCount, number}} 个 token，但只能容纳 {{tokenBudget, number}} 个。请缩短消息或系统提示词，或调高上下文上限。',
  },
  too_many_images: { title: '照片太多', description: '每条消息最多可添加 {{maxCount}} 张照片。' },
  reply_in_progress: { title: '回复仍在生成', description: '请等待回复完成，或先停止生成。' },
  reply_interrupted: { title: '回复已中断', description: '回复完成前 Keyfold 已被关闭。' },
  reply_empty: { title: '回复为空', description: '模型没有返回任何内容。请重试或切换模型。' },
};
