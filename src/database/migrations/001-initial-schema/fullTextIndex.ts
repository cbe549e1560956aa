/**
 * Returns the statements that create the FTS5 table `indexName` over the `searchText` column of
 * `tableName`, and the triggers that keep it current.
 */
export function createFullTextIndex(
  indexName: string,
  tableName: string,
  tokenizer = 'ascii',
  prefixLengths: readonly number[] = []
): string[] {
  const prefixOptions = prefixLengths.map(length => `, prefix = ${length}`).join('');
  const insertNewRow = `INSERT INTO ${indexName} (rowid, searchText)
    VALUES (new.rowNumber, new.searchText);`;
  const deleteOldRow = `INSERT INTO ${indexName} (${indexName}, rowid, searchText)
    VALUES ('delete', old.rowNumber, old.searchText);`;
  return [
    `CREATE VIRTUAL TABLE ${indexName} USING fts5 (
      searchText,
      content = '${tableName}',
      content_rowid = 'rowNumber',
      tokenize = '${tokenizer}'${prefixOptions}
    )`,
    `CREATE TRIGGER ${indexName}Insert AFTER INSERT ON ${tableName} BEGIN ${insertNewRow} END`,
    `CREATE TRIGGER ${indexName}Delete AFTER DELETE ON ${tableName} BEGIN ${deleteOldRow} END`,
    `CREATE TRIGGER ${indexName}Update AFTER UPDATE OF searchText ON ${tableName}
      BEGIN ${deleteOldRow} ${insertNewRow} END`,
  ];
}
