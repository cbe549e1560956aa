import { buildStatelessHeaders, hasValidHeaderAnnotations } from './statelessHeaders';

const region = { type: 'string', 'x-mcp-header': 'Region' };

test.each([
  ['eu-west', 'eu-west'],
  [42, '42'],
  [false, 'false'],
  [null, undefined],
  ['北京', '=?base64?5YyX5Lqs?='],
  [' a', '=?base64?IGE=?='],
  ['=?base64?YQ==?=', '=?base64?PT9iYXNlNjQ/WVE9PT89?='],
])('sends the nested argument %j as the header value %j', (value, expected) => {
  const inputSchema = { properties: { location: { properties: { region } } } };
  const params = { name: 'search', arguments: { location: { region: value } } };

  const headers = buildStatelessHeaders({ id: 1, method: 'tools/call', params }, inputSchema);

  expect(headers['mcp-param-Region']).toBe(expected);
});

test.each([
  ['is not a token', { first: { ...region, 'x-mcp-header': 'My Region' } }],
  ['repeats in another case', { first: region, second: { ...region, 'x-mcp-header': 'REGION' } }],
  ['is on a number', { first: { ...region, type: 'number' } }],
  ['is inside an array', { first: { type: 'array', items: region } }],
])('rejects a header annotation that %s', (_, properties) => {
  expect(hasValidHeaderAnnotations({ properties })).toBe(false);
});
