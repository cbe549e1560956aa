import { createTestServices } from '../../test/support/createTestServices';
import { fullTextIndexNames } from '../database';
import { localTableNames, tableRules } from './tableRules';

test('has a rule for every table of the schema', async () => {
  const { database } = await createTestServices();

  const tables = await database.selectAll<{ name: string }>(
    `SELECT name FROM pragma_table_list WHERE type != 'shadow' AND name NOT LIKE 'sqlite_%'`
  );

  const knownNames = [
    ...tableRules.map(rule => rule.name),
    ...localTableNames,
    ...fullTextIndexNames,
  ];
  expect(knownNames.sort()).toEqual(tables.map(table => table.name).sort());
});
