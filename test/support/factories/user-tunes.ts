/** Puts a tune in a user's list. `values` needs `userId` and `tuneId`. */
export function addUserTune(database, values) {
  return database
    .insertInto('userTunes')
    .values({ status: 'known', source: 'manual', ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}
