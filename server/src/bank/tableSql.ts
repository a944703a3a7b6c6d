import { ROW_SCHEMAS } from '@bank/domain/bank/rowSchemas';
import { TABLE_NAMES, type TableName } from '@bank/domain/bank/tables';
import { z } from 'zod';

/** SQL fragments for one synced table, derived from its row schema. */
interface TableSql {
  name: string;
  columns: { field: string; column: string }[];
  /** An expression for the JSON text of the row as the domain defines it. */
  rowJson: string;
  /** The assignments of an upsert. */
  updateList: string;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns the arguments of SQL's `concat` that write `column` as a JSON value. */
function getJsonArguments(column: string, schema: z.ZodType): string {
  if (schema instanceof z.ZodISODateTime) {
    // The format of `Date.toISOString`.
    return `'"', to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), '"'`;
  }
  if (schema instanceof z.ZodGUID) return `'"', ${column}, '"'`;
  if (schema instanceof z.ZodNumber) return column;
  return `coalesce(to_json(${column}), 'null')`;
}

/** Faster than `row_to_json`, which looks up the type of each column again for every row. */
function createRowJson(table: TableName): string {
  const properties = Object.entries(ROW_SCHEMAS[table].shape).map(([field, schema], index) => {
    const prefix = index === 0 ? '{' : ',';
    return `'${prefix}"${field}":', ${getJsonArguments(toSnakeCase(field), schema)}`;
  });
  return `concat(${properties.join(', ')}, '}')`;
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
    rowJson: createRowJson(table),
    updateList: updatedColumns.map((column) => `${column} = excluded.${column}`).join(', '),
  };
}

export const TABLE_SQL = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, createTableSql(table)]),
) as Record<TableName, TableSql>;
