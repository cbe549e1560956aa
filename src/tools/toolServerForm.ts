import { z } from 'zod';

import { getOrigin, parseHeaderName, parseHeaderValue, parseUrlInput } from '../http';
import { createTextFieldSchema, displayNameSchema } from '../providers';

const DEFAULT_AUTH_HEADER_NAME = 'Authorization';
/** Without the space, the text is a token such as `user:password`. */
const HEADER_LINE = /^([\w-]+): +(.+)$/;

const fieldsSchema = z.object({
  name: displayNameSchema,
  url: createTextFieldSchema(parseUrlInput),
  authHeaderName: createTextFieldSchema(text =>
    parseHeaderName(text.trim() || DEFAULT_AUTH_HEADER_NAME)
  ),
  /** Empty for a server without an auth header. */
  authValue: createTextFieldSchema(text => text.trim() && parseHeaderValue(text)),
  enabled: z.boolean(),
});

export const toolServerFormSchema = fieldsSchema.transform(splitHeaderLine);

/** Contains secrets: never dispatch or log it. */
export type ToolServerForm = z.infer<typeof fieldsSchema>;

export const emptyToolServerForm: ToolServerForm = {
  name: '',
  url: '',
  authHeaderName: DEFAULT_AUTH_HEADER_NAME,
  authValue: '',
  enabled: true,
};

/** Whether saving the validated `form` would send the saved auth header to another origin. */
export function isAuthMovingToNewOrigin(savedForm: ToolServerForm, form: ToolServerForm): boolean {
  const keepsAuthValue = form.authValue !== '' && form.authValue === savedForm.authValue;
  return keepsAuthValue && getOrigin(form.url) !== getOrigin(savedForm.url);
}

/** The value is sent as typed, because some servers do expect a bare token. */
export function lacksAuthScheme(authHeaderName: string, authValue: string): boolean {
  return authHeaderName === DEFAULT_AUTH_HEADER_NAME && /^\S{8,}$/.test(authValue.trim());
}

/** Servers document their header as one line, `X-API-Key: token`, which people paste as the value. */
function splitHeaderLine(form: ToolServerForm): ToolServerForm {
  const [, authHeaderName, authValue] = HEADER_LINE.exec(form.authValue) ?? [];
  return authHeaderName && authValue ? { ...form, authHeaderName, authValue } : form;
}
