import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { MutationResult, SessionMutation } from '@tune-tracker/core/api/live-log-mutations.ts';
import { getEditDeadline } from '@tune-tracker/core/live-log/night-rules.ts';
import { getNightDate } from '@tune-tracker/core/schedule/night-date.ts';
import { deleteRegular, insertRegular, isRegular } from '../sessions/regular-repository.ts';
import { getSessionRow, type SessionRow } from '../sessions/session-repository.ts';
import type { MutationContext } from './mutation-context.ts';
import { findNightToJoin, insertNight } from './night-repository.ts';

async function startNight(
  { transaction, userId, createdAt, now }: MutationContext,
  session: SessionRow,
  nightId: string,
): Promise<MutationResult['night']> {
  const sessionId = session.id;
  if (now > getEditDeadline({ openedAt: createdAt, closedAt: null })) {
    throw new ApiError('NIGHT_CLOSED', `Start is too old: createdAt=${createdAt.toISOString()}`);
  }
  const date = getNightDate(session, createdAt);
  const existingNight = await findNightToJoin(transaction, { sessionId, date, instant: createdAt });
  if (existingNight !== undefined) return existingNight;

  if (session.archived) {
    throw new ApiError('SESSION_ARCHIVED', `Session is archived: sessionId=${sessionId}`);
  }
  if (!(await isRegular(transaction, { sessionId, userId }))) {
    throw new ApiError('NOT_A_REGULAR', `User is not a regular: sessionId=${sessionId}`);
  }
  return insertNight(transaction, {
    id: nightId,
    sessionId,
    date,
    status: 'open',
    openedBy: userId,
    openedAt: createdAt,
  });
}

/** The session must be locked. */
export async function applySessionMutation(
  context: MutationContext,
  mutation: SessionMutation,
): Promise<MutationResult> {
  const { transaction, userId, now } = context;
  const session = await getSessionRow(transaction, mutation.sessionId);
  switch (mutation.type) {
    case 'startNight':
      return { night: await startNight(context, session, mutation.nightId) };
    case 'joinSession':
      // Seniority decides who inherits a session, so joinedAt does not come from the phone.
      await insertRegular(transaction, { sessionId: session.id, userId, joinedAt: now });
      return { night: null };
    case 'leaveSession':
      await deleteRegular(transaction, { sessionId: session.id, userId });
      return { night: null };
  }
}
