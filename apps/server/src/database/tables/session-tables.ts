import type { Place } from '@tune-tracker/core/api/places.ts';
import type { Frequency, WeekOfMonth } from '@tune-tracker/core/api/schedules.ts';
import type { Generated } from 'kysely';

export interface SessionTables {
  sessions: {
    id: Generated<string>;
    name: string;
    venueName: string;
    address: string | null;
    placeId: string | null;
    lat: number;
    lng: number;
    weekdays: number[];
    startTime: string;
    timezone: string;
    frequency: Frequency;
    weeksOfMonth: Generated<WeekOfMonth[]>;
    anchorDate: string | null;
    cancelledDates: Generated<string[]>;
    note: string | null;
    description: string | null;
    createdBy: string | null;
    archived: Generated<boolean>;
  };
  regulars: { sessionId: string; userId: string; joinedAt: Generated<Date> };
  places: Place & { population: number | null };
}
