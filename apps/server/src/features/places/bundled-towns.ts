import type { Database } from '../../database/connection.ts';

export async function loadBundledTowns(_database: Database): Promise<void> {}
