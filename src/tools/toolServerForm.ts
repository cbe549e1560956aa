export interface ToolServerForm {
  name: string;
  url: string;
  authHeaderName: string;
  /** Empty for a server without an auth header. */
  authValue: string;
  enabled: boolean;
}

export const emptyToolServerForm: ToolServerForm = {
  name: '',
  url: '',
  authHeaderName: 'Authorization',
  authValue: '',
  enabled: true,
};
