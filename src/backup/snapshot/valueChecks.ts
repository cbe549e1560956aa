/** Returns an SQL condition that is true when the SQL expression `value` is valid. */
export type ValueCheck = (value: string) => string;

export function createRangeCheck({ min, max }: { min: number; max: number }): ValueCheck {
  return value => `${value} BETWEEN ${min} AND ${max}`;
}

export function createListCheck(validValues: readonly string[]): ValueCheck {
  return value => `${value} IN (${validValues.map(text => `'${text}'`).join(', ')})`;
}

/** Takes a record, so that the compiler reports a member of `Value` that is not listed. */
export function createEnumCheck<Value extends string>(members: Record<Value, true>): ValueCheck {
  return createListCheck(Object.keys(members));
}

export const isJsonText: ValueCheck = json => createJsonCondition(json, 'text');

/** Properties that `propertyChecks` does not name can have any value. */
export function createObjectCheck(propertyChecks: Record<string, ValueCheck> = {}): ValueCheck {
  return json => {
    const conditions = Object.entries(propertyChecks).map(([name, check]) =>
      check(`(${json} -> '${name}')`)
    );
    return createJsonCondition(json, 'object', ['TRUE', ...conditions].join(' AND '));
  };
}

export const isJsonArray: ValueCheck = json => createJsonCondition(json, 'array');

/** `itemCheck` must not contain another `createArrayCheck`, whose `fullkey` would hide this one. */
export function createArrayCheck(itemCheck: ValueCheck): ValueCheck {
  return json => {
    const isItemInvalid = `(${itemCheck(`(${json} -> fullkey)`)}) IS NOT TRUE`;
    const condition = `NOT EXISTS (SELECT 1 FROM json_each(${json}) WHERE ${isItemInvalid})`;
    return createJsonCondition(json, 'array', condition);
  };
}

/** `iif` keeps malformed text from the other JSON functions, which would raise an error. */
function createJsonCondition(json: string, jsonType: string, condition = 'TRUE'): string {
  return `iif(json_valid(${json}), json_type(${json}) = '${jsonType}' AND ${condition}, FALSE)`;
}
