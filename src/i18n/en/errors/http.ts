import type { HttpErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const httpErrors: ErrorTexts<HttpErrorCode> = {
  connection_lost: {
    title: 'Connection lost',
    description: 'Check your connection and try again.',
  },
  host_unreachable: {
    title: 'Unreachable',
    description:
      'Keyfold couldn’t reach {{host}}. Check the address, and whether this network blocks it.',
  },
  private_host_unreachable: {
    title: 'Unreachable',
    description:
      'Keyfold couldn’t reach {{host}}. Check that the server is running and accepts connections from other devices, that this phone is on the same network, and that Keyfold is allowed to use the local network.',
  },
  localhost_refused: {
    title: 'Unreachable',
    description:
      '{{host}} is this phone itself, and nothing answers there. For a server on your computer, enter the computer’s network address, such as 192.168.1.20.',
  },
  https_required: {
    title: 'HTTPS required',
    description:
      'This phone doesn’t allow an unencrypted connection to {{host}}. Use an https:// address.',
  },
  certificate_invalid: {
    title: 'Secure connection failed',
    description:
      'This phone doesn’t trust the certificate of {{host}}, or the server doesn’t use HTTPS. Check the address and the server’s certificate.',
  },
  request_timeout: {
    title: 'Timed out',
    description:
      '{{host}} sent nothing for {{seconds}} seconds. Check that it is running and that this phone can reach it, then try again.',
  },
  origin_not_allowed: {
    title: 'Address not allowed',
    description:
      '{{host}} asked Keyfold to contact {{target}}. Keyfold only contacts addresses that you entered.',
  },
  redirect_refused: {
    title: 'Redirect blocked',
    description:
      '{{host}} redirects to {{target}}, and nothing was sent there. If you trust that address, enter it instead.',
  },
  redirect_followed: {
    title: 'Redirected to another address',
    description:
      '{{host}} redirected the request to {{target}}, and this phone followed before Keyfold could stop it. If you don’t trust that address, replace your key.',
  },
  too_many_redirects: {
    title: 'Too many redirects',
    description: '{{host}} keeps redirecting the request. Check the address.',
  },
  html_response: {
    title: 'Not an API address',
    description:
      '{{host}} answered with a web page. Check the address and its path, and whether this network asks you to sign in.',
  },
  invalid_json_response: {
    title: 'Unreadable answer',
    description: '{{host}} sent an answer that Keyfold can’t read. Check the address and its path.',
  },
  response_too_large: {
    title: 'Answer too large',
    description: '{{host}} sent more than the limit of {{megabytes}} MB.',
  },
  url_required: { title: 'Address missing', description: 'Enter the server’s address.' },
  url_invalid: {
    title: 'Invalid address',
    description: 'Enter an address such as https://example.com or 192.168.1.20:8080.',
  },
  url_scheme_unsupported: {
    title: 'Invalid address',
    description: 'The address must start with https:// or http://.',
  },
  url_host_not_ascii: {
    title: 'Invalid address',
    description:
      'Use only Latin letters and digits in the host name. Enter an international domain in its xn-- form.',
  },
  key_has_whitespace: {
    title: 'Invalid key',
    description: 'The key contains a space or a line break. Copy only the key itself.',
  },
  key_not_ascii: {
    title: 'Invalid key',
    description: 'Character {{position}} can’t be part of a key. Copy the whole key again.',
  },
  header_name_required: { title: 'Header name missing', description: 'Enter the header’s name.' },
  header_name_invalid: {
    title: 'Invalid header name',
    description: 'Use letters, digits and hyphens, as in X-API-Key.',
  },
  header_name_reserved: {
    title: 'Invalid header name',
    description: 'Keyfold sets {{name}} itself.',
  },
  header_value_required: {
    title: 'Header value missing',
    description: 'Enter the header’s value.',
  },
  header_value_not_ascii: {
    title: 'Invalid header value',
    description: 'Character {{position}} can’t be sent in a header. Copy the value again.',
  },
  key_missing: {
    title: 'Key missing',
    description: 'The key isn’t in this phone’s keystore. Enter it again.',
  },
};
