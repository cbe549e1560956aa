import type { HttpErrorCode } from '../core';
import { classifyHost, type HostScope } from './url';

// React Native passes on only the message of a native error. OkHttp's messages are English, and
// iOS localizes its own into the app's languages, English and Simplified Chinese.
const CLEARTEXT_MESSAGE = /App Transport Security|CLEARTEXT/;
const DISCONNECTION_MESSAGE =
  /unexpected end of stream|reset|abort|broken pipe|hang up|connection was lost|连接已中断/i;
const CERTIFICATE_MESSAGE = /certificate|Trust anchor|not verified|\b(SSL|TLS)\b|证书/;

const UNREACHABLE_CODES: Record<HostScope, HttpErrorCode> = {
  loopback: 'localhost_refused',
  private: 'private_host_unreachable',
  public: 'host_unreachable',
};

export interface ConnectionFailure {
  url: string;
  message: string;
  hasResponseStarted: boolean;
  isOffline: boolean;
}

export function diagnoseConnectionError(failure: ConnectionFailure): HttpErrorCode {
  const { url, hasResponseStarted, isOffline } = failure;
  const message = failure.message.replaceAll(new URL(url).hostname, '');
  if (CLEARTEXT_MESSAGE.test(message)) return 'https_required';
  if (hasResponseStarted || isOffline || DISCONNECTION_MESSAGE.test(message)) {
    return 'connection_lost';
  }
  if (CERTIFICATE_MESSAGE.test(message)) return 'certificate_invalid';
  return UNREACHABLE_CODES[classifyHost(url)];
}
