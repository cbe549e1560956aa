export type HttpTransport = unknown;
