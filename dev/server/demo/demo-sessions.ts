import { DEMO_PLAYERS, type DemoPlayer } from './demo-players.ts';

export interface DemoSession {
  id: string;
  name: string;
  venueName: string;
  address: string;
  lat: number;
  lng: number;
  weekdays: number[];
  startTime: string;
  timezone: string;
  frequency: 'weekly' | 'monthly_first' | 'other';
  note: string | null;
  description: string | null;
  /** The first is the session's creator. */
  regulars: [DemoPlayer, ...DemoPlayer[]];
  /** How far back its logged nights go. */
  historyDays: number;
}

const { aoife, sean, maire, tomas, niamh, pieter, ciara, yuki } = DEMO_PLAYERS;

const WEEKLY_IN_IRELAND = {
  timezone: 'Europe/Dublin',
  frequency: 'weekly',
  note: null,
  description: null,
} as const;

/** Invented sessions and venues, in real towns. */
export const DEMO_SESSIONS = {
  anchor: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000001',
    name: 'Thursday at the Anchor',
    venueName: 'The Anchor',
    address: 'Doolin',
    lat: 53.0128,
    lng: -9.3812,
    weekdays: [4],
    startTime: '21:30',
    description:
      'In the back room by the fire. Mostly Clare tunes at a steady pace, and visitors are welcome.',
    regulars: [aoife, sean, maire, tomas, niamh, pieter],
    historyDays: 330,
  },
  lateSession: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000002',
    name: 'The Late Session',
    venueName: 'The Spa Well Bar',
    address: 'Lisdoonvarna',
    lat: 53.0303,
    lng: -9.2894,
    weekdays: [2, 4],
    startTime: '22:30',
    regulars: [sean, aoife, ciara, yuki],
    historyDays: 70,
  },
  slowSession: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000003',
    name: 'Slow Session',
    venueName: 'Parish Hall',
    address: 'Kilfenora',
    lat: 52.9903,
    lng: -9.2186,
    weekdays: [6],
    startTime: '16:00',
    description: 'For learners of any age. Every tune goes round at least four times.',
    regulars: [niamh, aoife, pieter, yuki],
    historyDays: 120,
  },
  sundayTunes: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000004',
    name: 'Sunday Tunes',
    venueName: 'The Old Forge',
    address: 'Miltown Malbay',
    lat: 52.8558,
    lng: -9.4003,
    weekdays: [0],
    startTime: '18:00',
    regulars: [tomas],
    historyDays: 0,
  },
  cascades: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000005',
    name: 'First Monday Fiddles',
    venueName: 'The Salmon Leap',
    address: 'Ennistymon',
    lat: 52.9402,
    lng: -9.2925,
    weekdays: [1],
    startTime: '20:00',
    frequency: 'monthly_first',
    regulars: [maire, ciara, tomas],
    historyDays: 180,
  },
  pier: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000006',
    name: 'Tunes on the Pier',
    venueName: 'Harbour Bar',
    address: 'Liscannor',
    lat: 52.9389,
    lng: -9.3925,
    weekdays: [5],
    startTime: '19:00',
    frequency: 'other',
    note: 'Bank holiday weekends',
    regulars: [ciara, sean],
    historyDays: 0,
  },
  galway: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000007',
    name: 'Seisiún na Céibhe',
    venueName: 'Tigh an Bhádóra',
    address: 'Galway',
    lat: 53.2707,
    lng: -9.0568,
    weekdays: [1, 3, 5],
    startTime: '21:00',
    regulars: [maire, tomas, yuki],
    historyDays: 45,
  },
  dublin: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000008',
    name: 'The Coopers’ Session',
    venueName: 'The Cooperage',
    address: 'Dublin',
    lat: 53.3486,
    lng: -6.2783,
    weekdays: [3],
    startTime: '20:30',
    regulars: [pieter, niamh, ciara],
    historyDays: 90,
  },
  boston: {
    ...WEEKLY_IN_IRELAND,
    id: '00000000-0000-4000-8000-200000000009',
    name: 'Monday Night Seisiún',
    venueName: 'The Packet Ship',
    address: 'Boston',
    lat: 42.3601,
    lng: -71.0589,
    weekdays: [1],
    startTime: '19:30',
    timezone: 'America/New_York',
    regulars: [yuki, sean],
    historyDays: 60,
  },
} satisfies Record<string, DemoSession>;
