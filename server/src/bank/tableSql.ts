import { ROW_SCHEMAS } from '@bank/domain/bank/rowSchemas';
import { TABLE_NAMES, type TableName } from '@bank/domain/bank/tables';

/** SQL fragments for one synced table, derived from its row schema. */
interface TableSql {
  name: string;
  columns: { field: string; column: string }[];
  /** A select list whose JSON form is the row as the domain defines it. */
  selectList: string;
  /** The assignments of an upsert. */
  updateList: string;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Fields whose name ends in "At" are timestamps, in the format of `Date.toISOString`. */
function getSelectExpression({ field, column }: TableSql['columns'][number]): string {
  const value = field.endsWith('At')
    ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
  return `${value} as "${field}"`;
}

function createTableSql(table: TableName): TableSql {
  const fields = Object.keys(ROW_SCHEMAS[table].shape);
  const columns = fields.map((field) => ({ field, column: toSnakeCase(field) }));
  const updatedColumns = ['stamp', ...columns.map(({ column }) => column)].filter(
    (column) => column !== 'id' && column !== 'family_id',
  );
  return {
    name: toSnakeCase(table),
    columns,
    selectList: columns.map(getSelectExpression).join(', '),
    updateList: updatedColumns.map((column) => `${column} = excluded.${column}`).join(', '),
  };
}

export const TABLE_SQL = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, createTableSql(table)]),
) as Record<TableName, TableSql>;
