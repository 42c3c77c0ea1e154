import type { Database } from '@tune-tracker/server/database/connection.ts';
import { seedDemoCatalog } from './seed-demo-catalog.ts';

export async function seedDemoData(database: Database, _now: Date): Promise<void> {
  await seedDemoCatalog(database);
}
