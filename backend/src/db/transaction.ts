import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  DummyDriver,
  Kysely,
  type QueryResult,
} from 'kysely';
import type { Engine } from './engine';
import type { Tables, Transaction } from './tables';

/**
 * Queries on one connection, until `end` is called. Statements that are started together share a
 * round trip where the engine can pipeline. After one fails, no later one takes effect.
 */
export function transactionOn(
  connection: DatabaseConnection,
  engine: Engine,
): { trx: Transaction; end(): Promise<void> } {
  let last: Promise<unknown> = Promise.resolve();
  let hasEnded = false;

  async function executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (hasEnded) throw new Error('A query was made after its transaction had ended');
    const execute = (): Promise<QueryResult<Row>> => connection.executeQuery(query);
    // SQLite may answer a failure by leaving the transaction, and would then commit each statement.
    const result = engine.pipelines ? execute() : last.then(execute);
    last = result;
    return result;
  }

  const driver = Object.assign(new DummyDriver(), {
    acquireConnection: async () => ({ executeQuery }),
  });
  const dialect: Dialect = Object.assign(Object.create(engine.dialect), {
    createDriver: () => driver,
  });
  return {
    trx: new Kysely<Tables>({ dialect }) as Transaction,
    end: async () => {
      hasEnded = true;
      await last;
    },
  };
}
