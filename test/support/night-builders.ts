export const AOIFE = { id: 'aoife', displayName: 'Aoife' };
export const SEAN = { id: 'sean', displayName: 'Seán' };

/** `minute` counts from the opening of buildNight's night. */
export function getTimeAtMinute(minute) {
  return new Date(Date.parse('2027-01-07T21:30:00Z') + minute * 60_000).toISOString();
}

export function buildTune(name, overrides = {}) {
  return { id: name, archiveTuneId: null, name, type: 'reel', key: 'Dmajor', ...overrides };
}

export function buildEntry(id, overrides = {}) {
  return {
    id,
    tune: buildTune(id),
    typedName: null,
    position: 1,
    loggedBy: AOIFE,
    loggedAt: getTimeAtMinute(0),
    ...overrides,
  };
}

export function buildSet(id, entries = [], overrides = {}) {
  return {
    id,
    position: 1,
    createdBy: AOIFE.id,
    createdAt: getTimeAtMinute(0),
    entries,
    ...overrides,
  };
}

export function buildNight(sets = [], overrides = {}) {
  return {
    id: 'night',
    sessionId: 'session',
    date: '2027-01-07',
    utcOffsetMinutes: 0,
    openedBy: AOIFE,
    openedAt: getTimeAtMinute(0),
    closedAt: null,
    version: 1,
    sets,
    ...overrides,
  };
}
