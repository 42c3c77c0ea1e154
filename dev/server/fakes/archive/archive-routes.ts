import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ArchiveContent, FakeTune } from './archive-content.ts';

const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 50;
const SUBMITTER = { id: 9900009, name: 'Sample Piper' };
const SUBMISSION_DATE = '2019-03-17 21:30:00';

interface ArchiveRoute {
  Params: { id: string };
  Querystring: { page?: string; perpage?: string; q?: string };
}

export function sendHtmlPage(reply: FastifyReply, statusCode: number): FastifyReply {
  return reply.code(statusCode).type('text/html').send('<!doctype html><title>Archive</title>');
}

/** Like the archive, sends some of the numbers as strings. */
function buildPage(items: object[], query: ArchiveRoute['Querystring']): object {
  const pageSize = Math.min(Number(query.perpage ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const pageNumber = Number(query.page ?? 1);
  return {
    format: 'json',
    perpage: String(pageSize),
    page: String(pageNumber),
    pages: Math.ceil(items.length / pageSize),
    total: String(items.length),
    tunes:
      items.length > 0
        ? items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize)
        : undefined,
  };
}

function buildListing({ archiveTuneId, name, type }: FakeTune): object {
  return { id: archiveTuneId, name, type, date: SUBMISSION_DATE };
}

function buildTuneResponse(tune: FakeTune): object {
  return {
    format: 'json',
    ...buildListing(tune),
    member: SUBMITTER,
    tunebooks: tune.popularity,
    aliases: tune.aliases,
    settings: tune.settings.map(({ archiveSettingId, key, abc }) => ({
      id: archiveSettingId,
      key,
      abc: abc.replaceAll('\n', '! '),
      member: SUBMITTER,
      date: SUBMISSION_DATE,
    })),
    comments: [],
  };
}

/** Like the archive, lists a tune once for each of its names that matches. */
function searchTune(tune: FakeTune, query: string): object[] {
  return [tune.name, ...tune.aliases]
    .filter((name) => name.toLowerCase().includes(query.toLowerCase()))
    .map((name) => ({ ...buildListing(tune), alias: name === tune.name ? undefined : name }));
}

export function registerArchiveRoutes(server: FastifyInstance, content: ArchiveContent): void {
  server.get<ArchiveRoute>('/tunes/search', ({ query }) => {
    const items = [...content.tunes.values()].flatMap((tune) => searchTune(tune, query.q ?? ''));
    return buildPage(items, query);
  });

  server.get<ArchiveRoute>('/tunes/:id', ({ params }, reply) => {
    const archiveTuneId = Number(params.id);
    const redirectId = content.redirects.get(archiveTuneId);
    if (redirectId !== undefined) return reply.redirect(`/tunes/${redirectId}`, 301);
    if (content.withheldTuneIds.has(archiveTuneId)) return sendHtmlPage(reply, 451);
    const tune = content.tunes.get(archiveTuneId);
    return tune ? reply.send(buildTuneResponse(tune)) : sendHtmlPage(reply, 404);
  });

  server.get<ArchiveRoute>('/members/:id/tunebook', ({ params, query }, reply) => {
    const memberId = Number(params.id);
    if (content.deletedMemberIds.has(memberId)) return sendHtmlPage(reply, 410);
    const member = content.members.get(memberId);
    if (!member) return sendHtmlPage(reply, 404);
    const items = member.archiveTuneIds.map((id) => {
      const tune = content.tunes.get(id);
      // A deleted tune is listed without a name.
      return { ...(tune ? buildListing(tune) : { id }), added: '' };
    });
    return reply.send({ ...buildPage(items, query), member: { id: memberId, name: member.name } });
  });
}
