import type { Compilable } from 'kysely';
import { type Context, perContext } from '../context';
import type { Db } from './database';

/** For the queries of every sync, which take longer to build than to run. `build` may only hand its values on. */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (ctx: Context, db: Db, values: Values) => Promise<Row[]> {
  const standIns = new Proxy({} as Values, { get: (_, name: string) => Symbol(name) });
  const compiled = perContext(({ db }) => build(db, standIns).compile());
  return async (ctx, db, values) => {
    const query = compiled(ctx);
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? values[value.description as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
