import { Base64 } from 'js-base64';

import { isJsonObject, type JsonObject } from '../../core';
import { isHttpToken } from '../../http';
import type { HttpHeaders } from '../../platform';
import type { JsonRpcRequest } from './jsonRpc';
import { STATELESS_VERSION } from './protocol';

const ANNOTATION = 'x-mcp-header';
const HEADER_TYPES: unknown[] = ['string', 'integer', 'boolean'];
/** Keywords whose values are instances, in which `x-mcp-header` is data and not an annotation. */
const INSTANCE_KEYWORDS = ['const', 'default', 'enum', 'examples'];

interface HeaderAnnotation {
  headerName: unknown;
  type: unknown;
  /** The property names that lead to the argument, or `null` if another keyword is on the way. */
  path: string[] | null;
}

/** The stateless revision repeats parts of the body as headers, so that gateways can route by them. */
export function buildStatelessHeaders(
  { method, params }: JsonRpcRequest,
  inputSchema: JsonObject = {}
): HttpHeaders {
  const headers: HttpHeaders = { 'mcp-protocol-version': STATELESS_VERSION, 'mcp-method': method };
  if (typeof params.name === 'string') headers['mcp-name'] = encodeHeaderValue(params.name);

  for (const { headerName, path } of findAnnotations(inputSchema, [])) {
    const value = path?.reduce(getProperty, params.arguments);
    if (value === undefined || value === null) continue;
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    headers[`mcp-param-${String(headerName)}`] = encodeHeaderValue(text);
  }
  return headers;
}

export function hasValidHeaderAnnotations(inputSchema: JsonObject): boolean {
  const annotations = findAnnotations(inputSchema, []);
  const names = new Set(annotations.map(({ headerName }) => String(headerName).toLowerCase()));
  return names.size === annotations.length && annotations.every(isValidAnnotation);
}

function isValidAnnotation({ headerName, type, path }: HeaderAnnotation): boolean {
  const types = [type].flat().filter(name => name !== 'null');
  return (
    typeof headerName === 'string' &&
    isHttpToken(headerName) &&
    types.length === 1 &&
    HEADER_TYPES.includes(types[0]) &&
    path !== null
  );
}

function findAnnotations(schema: unknown, path: string[] | null): HeaderAnnotation[] {
  if (Array.isArray(schema)) return schema.flatMap(item => findAnnotations(item, null));
  if (!isJsonObject(schema)) return [];

  return Object.entries(schema).flatMap(([keyword, value]) => {
    if (keyword === ANNOTATION) return [{ headerName: value, type: schema.type, path }];
    if (INSTANCE_KEYWORDS.includes(keyword)) return [];
    if (keyword !== 'properties' || !isJsonObject(value)) return findAnnotations(value, null);
    return Object.entries(value).flatMap(([name, property]) =>
      findAnnotations(property, path && [...path, name])
    );
  });
}

function getProperty(value: unknown, name: string): unknown {
  return isJsonObject(value) ? value[name] : undefined;
}

function encodeHeaderValue(value: string): string {
  const needsEncoding = /[^ -~]|^ | $|^=\?base64\?.*\?=$/.test(value);
  return needsEncoding ? `=?base64?${Base64.encode(value)}?=` : value;
}
