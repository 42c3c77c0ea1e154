import type { Database } from '@tune-tracker/server/database/connection.ts';

export async function seedDemoCatalog(_database: Database): Promise<void> {}
