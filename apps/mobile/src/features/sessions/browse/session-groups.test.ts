import { expect, test } from '@jest/globals';
import { buildListings, groupByVenue, groupListings } from './session-groups.ts';

const THURSDAY_EVENING = new Date('2027-01-07T20:00Z');
const CENTER = { lat: 53, lng: -9 };

function listSessions(...sessions) {
  const completeSessions = sessions.map(({ startsAt, ...session }) => ({
    ...CENTER,
    venueName: 'The Anchor',
    archived: false,
    occurrences: startsAt ? [{ date: startsAt.slice(0, 10), startsAt, utcOffsetMinutes: 0 }] : [],
    ...session,
  }));
  return buildListings(completeSessions, CENTER, THURSDAY_EVENING);
}

function getIds(listings) {
  return listings.map(({ session }) => session.id);
}

test.each([
  ['2027-01-07T19:00Z', 'inProgress'],
  ['2027-01-07T21:30Z', 'tonight'],
  ['2027-01-08T00:30Z', 'tonight'],
  ['2027-01-08T16:00Z', 'thisWeek'],
  ['2027-01-13T21:30Z', 'thisWeek'],
  ['2027-01-14T19:00Z', 'later'],
  [undefined, 'later'],
])('a session with startsAt=%s is in the group %s', (startsAt, expectedName) => {
  expect(groupListings(listSessions({ startsAt }), [])).toMatchObject([{ name: expectedName }]);
});

test('sessions are ordered by start, then by distance', () => {
  const listings = listSessions(
    { id: 'late', startsAt: '2027-01-07T22:00Z' },
    { id: 'far', startsAt: '2027-01-07T21:00Z', lat: 53.1 },
    { id: 'near', startsAt: '2027-01-07T21:00Z' },
  );

  expect(getIds(listings)).toEqual(['near', 'far', 'late']);
});

test('an own session is listed separately only when it is not nearby', () => {
  const groups = groupListings(
    listSessions({ id: 'near' }),
    listSessions({ id: 'near' }, { id: 'far' }),
  );

  expect(groups.map(({ name, listings }) => [name, getIds(listings)])).toEqual([
    ['later', ['near']],
    ['ownElsewhere', ['far']],
  ]);
});

test('pins 50 m apart are one venue only if their names match', () => {
  const listings = listSessions(
    { id: 'first' },
    { id: 'sameName', venueName: 'Anchor', lat: 53.00045 },
    { id: 'otherName', venueName: 'The Forge', lat: 53.00045 },
  );

  expect(groupByVenue(listings).map(getIds)).toEqual([['first', 'sameName'], ['otherName']]);
});
