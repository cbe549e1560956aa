import type { KnowledgeErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const knowledgeErrors: ErrorTexts<KnowledgeErrorCode> = {
  document_duplicate: { title: '重复', description: '此文件夹已有相同的文档“{{name}}”，已跳过。' },
  document_too_large: {
    title: '超过 {{limitMegabytes}} MB',
    description: '请将文档拆分为不超过 {{limitMegabytes}} MB 的文件后再添加。',
  },
  document_unsupported: {
    title: '不支持的文件',
    description: 'Keyfold 可读取纯文本、Markdown 和 PDF。请先导出为其中一种格式。',
  },
  encoding_invalid: {
    title: '编码未知',
    description: '该文件不是 {{encoding}} 文本，请选择保存时使用的编码。',
  },
  no_text_found: {
    title: '未找到文本',
    description: '该文件为空或只有图片。如果是扫描件，请先进行文字识别（OCR）再添加。',
  },
  pdf_damaged: { title: 'PDF 已损坏', description: '该文件不完整或不是 PDF，请重新下载或导出。' },
  pdf_text_garbled: {
    title: '文本无法识别',
    description: '该 PDF 的字体缺少文字信息，提取结果是乱码。请先进行文字识别（OCR）再添加。',
  },
  pdf_password_required: {
    title: '需要密码',
    description: '请输入该 PDF 的密码，以便读取其中的文本。',
  },
  pdf_password_wrong: { title: '密码错误', description: '该密码无法打开这份 PDF，请检查后重试。' },
  chunk_too_long: {
    title: '段落过长',
    description:
      '嵌入模型拒绝了一个长 {{length, number}} 个字符的段落。请在知识库设置中调小“段落长度”，然后重建索引。',
  },
  dimension_mismatch: {
    title: '向量维度已改变',
    description: '模型返回了 {{actual}} 维向量，而当前索引是 {{expected}} 维。请重建索引。',
  },
};
