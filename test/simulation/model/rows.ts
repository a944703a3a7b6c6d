export function mergeRow(table: Map<string, object>, fields) {
  const row = { deleted: false, ...table.get(fields.id), ...fields };
  table.set(row.id, row);
  return row;
}

export function deleteRows(table: Map<string, object>, matches): void {
  for (const row of table.values()) {
    if (matches(row)) row.deleted = true;
  }
}
