import { beforeAll, describe, expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { runFaultTest } from '../../benchmarks/live-log/faults/run-fault-test.ts';

const OPTIONS = { seed: 6, mutationCount: 300 };
const RUN_TIMEOUT_MS = 240_000;

/** The servers then never find a stored result, and can store one a second time. */
function disableDeduplication(database) {
  return sql`
    create or replace function find_mutation_result(target_client_id uuid) returns jsonb return null::jsonb;
    alter table processed_mutations drop constraint processed_mutations_pkey;
  `.execute(database);
}

describe('5 phones and 2 servers under faults', () => {
  let report;
  beforeAll(async () => {
    report = await runFaultTest(OPTIONS);
  }, RUN_TIMEOUT_MS);

  test('meet every kind of fault', () => {
    expect(Object.keys(report.faultCounts).sort()).toEqual([
      'app restarts with a skewed clock',
      'cuts of all database connections',
      'delayed requests',
      'dropped requests',
      'dropped responses',
      'duplicated requests',
      'killed server processes',
    ]);
  });

  test('lose nothing, double nothing, and agree', () => {
    expect(report.violationCounts).toEqual({
      'lost entries': 0,
      'removed entries that returned': 0,
      'entries with the wrong tune': 0,
      'mutations not applied exactly once': 0,
      'unexpected rejections': 0,
      'phones that disagree with the server': 0,
    });
  });
});

test(
  'the same run fails when deduplication is disabled',
  async () => {
    const { violationCounts } = await runFaultTest({
      ...OPTIONS,
      prepareDatabase: disableDeduplication,
    });

    expect(violationCounts['mutations not applied exactly once']).toBeGreaterThan(0);
  },
  RUN_TIMEOUT_MS,
);
