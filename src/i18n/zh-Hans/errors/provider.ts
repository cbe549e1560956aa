import type { ProviderErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const providerErrors: ErrorTexts<ProviderErrorCode> = {
  key_rejected: {
    title: '密钥被拒绝',
    description: '{{host}} 返回了 {{status}}。请检查密钥是否复制完整、是否仍然有效。',
  },
  rate_limited: {
    title: '请求过于频繁，请稍后重试',
    description: '{{host}} 收到的请求过多。请稍等片刻再试。',
  },
  rate_limited_with_delay: {
    title: '请求过于频繁，请稍后重试',
    description: '{{host}} 收到的请求过多。请在 {{retryAfterSeconds}} 秒后重试。',
  },
  no_credit: {
    title: '余额不足',
    description: '你在 {{host}} 的账户余额不足。请充值，或换用其他模型。',
  },
  region_unsupported: {
    title: '所在地区不受支持',
    description: '{{host}} 不向你当前所在的地区提供服务。请换用其他服务商的模型。',
  },
  context_too_long: {
    title: '内容超出模型的上下文长度',
    description: '请在模型设置中调低上下文上限，减少发送的历史消息，或新建对话。',
  },
  input_too_large: {
    title: '段落过长',
    description: '该嵌入模型无法一次处理这么多文本。请在知识库设置中调小“段落长度”。',
  },
  model_unknown: {
    title: '模型不可用',
    description: '{{host}} 没有提供该模型。请重新获取服务商的模型列表，或换用其他模型。',
  },
  tools_unsupported: {
    title: '该模型无法使用工具',
    description: '请在此对话中关闭“工具”，或换用其他模型。',
  },
  vision_unsupported: {
    title: '该模型无法识别图片',
    description: '请在模型设置中关闭“识图”，或换用其他模型。',
  },
  embeddings_unsupported: {
    title: '无法生成嵌入向量',
    description:
      '{{host}} 无法用该模型生成嵌入向量。请换用其他嵌入模型，或在服务器上开启嵌入功能。',
  },
  image_generation_unsupported: {
    title: '无法生成图片',
    description: '{{host}} 不支持生成图片。请选择其他服务商的图片模型。',
  },
  endpoint_not_found: {
    title: '该地址下没有接口',
    description: '{{host}} 返回了 {{status}}。请检查接口地址，它通常以 /v1 结尾。',
  },
  provider_overloaded: {
    title: '服务商繁忙',
    description: '{{host}} 负载过高或出现故障。请稍后重试。',
  },
  content_blocked: {
    title: '已被服务商拦截',
    description: '{{host}} 的内容审核拒绝了此请求。请换个说法再试。',
  },
  no_image_returned: {
    title: '没有返回图片',
    description: '模型的回复中没有图片。请修改提示词，或换用其他图片模型。',
  },
  request_rejected: {
    title: '请求被拒绝',
    description: '{{host}} 返回了 {{status}}。可在“详情”中查看原始信息。',
  },
  reply_failed: {
    title: '回复失败',
    description: '{{host}} 在回复时报告了错误。请重试。',
  },
  provider_response_invalid: {
    title: '无法识别的响应',
    description: '{{host}} 的响应与此类服务商的格式不符。请检查接口地址。',
  },
  display_name_required: { title: '需要名称', description: '请输入名称。' },
  display_name_too_long: { title: '名称过长', description: '请使用更短的名称。' },
  key_required: { title: '需要密钥', description: '请输入该服务商的 API 密钥。' },
  header_name_duplicate: { title: '请求头重复', description: '列表中已有该请求头。' },
  parameter_out_of_range: {
    title: '超出范围',
    description: '请输入 {{min, number}} 到 {{max, number}} 之间的数字。',
  },
  parameter_not_integer: { title: '不是整数', description: '请输入整数。' },
  max_tokens_exceed_context: {
    title: '没有给消息留出空间',
    description: '此值必须小于上下文上限。',
  },
  price_invalid: { title: '价格无效', description: '请输入不小于 0 的价格，或留空。' },
  extra_body_invalid: {
    title: '不是 JSON 对象',
    description: '请输入 JSON 对象，例如 {"top_k": 40}。',
  },
};
