import type { HttpErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const httpErrors: ErrorTexts<HttpErrorCode> = {
  connection_lost: { title: '连接已断开', description: '请检查网络连接后重试。' },
  host_unreachable: {
    title: '无法连接',
    description: '无法连接到 {{host}}。请检查地址，并确认当前网络可以访问它。',
  },
  private_host_unreachable: {
    title: '无法连接',
    description:
      '无法连接到 {{host}}。请确认服务器正在运行且允许其他设备连接，手机与它在同一网络，并且已允许 Keyfold 访问本地网络。',
  },
  localhost_refused: {
    title: '无法连接',
    description:
      '{{host}} 指的是这部手机，而本机没有服务响应。如果服务器在电脑上，请填写电脑的局域网地址，例如 192.168.1.20。',
  },
  https_required: {
    title: '需要 HTTPS',
    description: '这部手机不允许与 {{host}} 建立未加密的连接。请使用 https:// 地址。',
  },
  certificate_invalid: {
    title: '无法建立安全连接',
    description: '这部手机不信任 {{host}} 的证书，或者服务器未启用 HTTPS。请检查地址和服务器证书。',
  },
  request_timeout: {
    title: '请求超时',
    description:
      '{{host}} 在 {{seconds}} 秒内没有返回任何内容。请确认它正在运行且手机可以访问，然后重试。',
  },
  origin_not_allowed: {
    title: '不允许访问该地址',
    description: '{{host}} 要求 Keyfold 访问 {{target}}。Keyfold 只会访问你填写的地址。',
  },
  redirect_refused: {
    title: '已阻止重定向',
    description:
      '{{host}} 要重定向到 {{target}}，Keyfold 没有向它发送任何内容。如果你信任该地址，请直接填写它。',
  },
  redirect_followed: {
    title: '请求被重定向到其他地址',
    description:
      '{{host}} 把请求重定向到了 {{target}}，系统在 Keyfold 阻止之前已经跳转。如果你不信任该地址，请更换密钥。',
  },
  too_many_redirects: {
    title: '重定向次数过多',
    description: '{{host}} 不断重定向请求。请检查地址。',
  },
  html_response: {
    title: '这不是 API 地址',
    description: '{{host}} 返回的是网页。请检查地址和路径，并确认当前网络不需要先登录。',
  },
  invalid_json_response: {
    title: '无法读取响应',
    description: 'Keyfold 无法读取 {{host}} 返回的内容。请检查地址和路径。',
  },
  response_too_large: {
    title: '响应过大',
    description: '{{host}} 返回的内容超过了 {{megabytes}} MB 的上限。',
  },
  url_required: { title: '缺少地址', description: '请输入服务器地址。' },
  url_invalid: {
    title: '地址无效',
    description: '请输入类似 https://example.com 或 192.168.1.20:8080 的地址。',
  },
  url_scheme_unsupported: {
    title: '地址无效',
    description: '地址必须以 https:// 或 http:// 开头。',
  },
  url_host_not_ascii: {
    title: '地址无效',
    description: '主机名只能包含英文字母和数字。中文域名请使用 xn-- 开头的形式。',
  },
  key_has_whitespace: {
    title: '密钥无效',
    description: '密钥中含有空格或换行。请只复制密钥本身。',
  },
  key_not_ascii: {
    title: '密钥无效',
    description: '第 {{position}} 个字符不能用于密钥。请重新复制完整的密钥。',
  },
  header_name_required: { title: '缺少请求头名称', description: '请输入请求头名称。' },
  header_name_invalid: {
    title: '请求头名称无效',
    description: '请使用字母、数字和连字符，例如 X-API-Key。',
  },
  header_name_reserved: { title: '请求头名称无效', description: '{{name}} 由 Keyfold 自动设置。' },
  header_value_required: { title: '缺少请求头的值', description: '请输入请求头的值。' },
  header_value_not_ascii: {
    title: '请求头的值无效',
    description: '第 {{position}} 个字符不能用于请求头。请重新复制。',
  },
  key_missing: { title: '缺少密钥', description: '这部手机的密钥库中没有该密钥。请重新输入。' },
};
