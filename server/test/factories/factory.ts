import type { Insertable } from 'kysely';
import type { Dependencies } from '../../src/context.ts';
import type { DB } from '../../src/database/tables.generated.ts';

/** The first argument of a factory. The test server and the development server both qualify. */
export type FactoryTarget = Pick<Dependencies, 'database' | 'clock'>;

export type Overrides<Table extends keyof DB> = Partial<Insertable<DB[Table]>>;
