import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type CompiledQuery,
  type QueryResult,
  type RawBuilder,
} from 'kysely';
import type { Database } from './connection';
import type { DB } from './generated';

/** An SQL expression for each value that a compiled statement receives when it runs. */
export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Placeholder {
  constructor(readonly name: string) {}
}

const PLACEHOLDERS = new Proxy({}, { get: (_target, name: string) => sql.val(new Placeholder(name)) });

const compiler: Database = new Kysely<DB>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (database) => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
  plugins: [new CamelCasePlugin()],
});

/**
 * Builds a statement once, and returns a function that runs it with values for its placeholders. Building a statement
 * costs more CPU than sending it, so the statements of the most frequent requests are defined this way.
 */
export function compileStatement<Values extends object, Row>(
  build: (
    placeholders: Placeholders<Values>,
    compiler: Database,
  ) => { compile(compiler: Database): CompiledQuery<Row> },
): (database: Database, values: Values) => Promise<QueryResult<Row>> {
  const statement = build(PLACEHOLDERS as Placeholders<Values>, compiler).compile(compiler);
  return (database, values) => {
    const parameters = statement.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return database.executeQuery({ ...statement, parameters });
  };
}
