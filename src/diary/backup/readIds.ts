import type { Diary } from '../Diary';
import type { foods, meals, movements, photos } from '../schema';

type TableWithIds = typeof foods | typeof meals | typeof movements | typeof photos;

export function readIds({ db }: Diary, table: TableWithIds): Set<string> {
  const rows = db.select({ id: table.id }).from(table).all();
  return new Set(rows.map((row) => row.id));
}
