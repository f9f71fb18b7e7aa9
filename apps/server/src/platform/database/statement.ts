import { createQueryId, PostgresQueryCompiler, sql, type RawBuilder } from 'kysely';
import type { Connection } from './database';

/** The `$n` that stands for each of a statement's values. */
export type Placeholders<Values> = Record<keyof Values, RawBuilder<unknown>>;

export type Statement<Values, Row> = (connection: Connection, values: Values) => Promise<Row[]>;

/**
 * A statement whose text is built once, for hot queries that take longer to build than to run.
 * `types` gives each value's SQL type.
 */
export function defineStatement<Values, Row>(
  types: Record<keyof Values, string>,
  build: (placeholders: Placeholders<Values>) => RawBuilder<Row>,
): Statement<Values, Row> {
  // Numbered as they are first used, since PostgreSQL refuses a value that the text leaves out.
  const used: (keyof Values)[] = [];
  const placeholders = new Proxy({} as Placeholders<Values>, {
    get(_, key) {
      const name = key as keyof Values;
      if (!used.includes(name)) used.push(name);
      return sql.raw(`($${used.indexOf(name) + 1}::${types[name]})`);
    },
  });
  const query = build(placeholders).toOperationNode();
  const text = new PostgresQueryCompiler().compileQuery(query, createQueryId()).sql;

  return async (connection, values) => {
    const parameters = used.map((name) => values[name]);
    return (await connection.query(text, parameters)).rows as Row[];
  };
}
