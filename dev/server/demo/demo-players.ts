export interface DemoPlayer {
  id: string;
  displayName: string;
  email: string;
}

function buildPlayer(index: number, displayName: string, mailbox: string): DemoPlayer {
  const id = `00000000-0000-4000-8000-1${String(index).padStart(11, '0')}`;
  return { id, displayName, email: `${mailbox}@example.com` };
}

/** Invented people. */
export const DEMO_PLAYERS = {
  aoife: buildPlayer(1, 'Aoife Ní Bhriain', 'aoife'),
  sean: buildPlayer(2, 'Seán Nolan', 'sean'),
  maire: buildPlayer(3, 'Máire Breathnach', 'maire'),
  tomas: buildPlayer(4, 'Tomás Ó Dálaigh', 'tomas'),
  niamh: buildPlayer(5, 'Niamh Costello', 'niamh'),
  pieter: buildPlayer(6, 'Pieter de Vries', 'pieter'),
  ciara: buildPlayer(7, 'Ciara Hehir', 'ciara'),
  yuki: buildPlayer(8, 'Yuki Tanaka', 'yuki'),
};

/** The account to explore the app with: it has a tune list and three sessions. */
export const DEMO_PLAYER = DEMO_PLAYERS.aoife;
