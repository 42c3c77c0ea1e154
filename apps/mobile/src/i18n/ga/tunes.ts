import type { tunes as english } from '../en/tunes.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const tunes: IrishStrings<typeof english> = {
  title: 'Mo chuid fonn',
  syncTunebook: 'Sioncronaigh leabhar fonn',
  emptyTitle: 'Níl aon fhonn ann fós',
  emptyMessage: 'Cuardaigh fonn, nó tabhair isteach do leabhar fonn ó The Session.',
  emptyStatusTitle: {
    want: 'Níl aon fhonn le foghlaim fós',
    learning: 'Níl aon fhonn á fhoghlaim agat',
    known: 'Níl aon fhonn ar eolas agat fós',
  },
  emptyStatusMessage: {
    want: 'Ar chuala tú fonn a thaitin leat? Aimsigh é agus cuir anseo é.',
    learning: 'Cuir fonn anseo fad atá tú ag obair air.',
    known: 'Cuir fonn anseo nuair is féidir leat é a sheinm ag seisiún.',
  },

  sortTitle: 'Ord',
  sortOrder: { plays: 'Is minice', name: 'Ainm', added: 'Is déanaí' },
  typeFilter: 'Cineál',
  allTypes: 'Gach cineál',
  keyFilter: 'Gléas',
  allKeys: 'Gach gléas',
  noFilterMatch: 'Níl aon fhonn mar sin anseo',
  clearFilters: 'Glan na scagairí',

  selectTunes: 'Roghnaigh foinn',
  selectedCount: '{{selectedCount}} roghnaithe',
  selectAll: 'Gach ceann',
  selectNone: 'Glan an rogha',
  changeStatus: 'Athraigh an stádas',
  movedTunes: 'Bogadh {{tuneCount}}: {{status}}',
  removedTunes: 'Baineadh {{tuneCount}} de do liosta',

  removeFromList: 'Bain de mo liosta',
  removedTune: 'Baineadh {{name}} de do liosta',
  signInReason: 'Logáil isteach chun an fonn seo a shábháil: {{name}} ({{status}}).',
  changesQueued: 'As líne — déanfar do chuid athruithe a shioncronú',
  additionRejected: 'Níor cuireadh {{name}} le do liosta. {{reason}}',
  changeRejected: 'Níor sábháladh athrú ar do liosta. {{reason}}',

  searchLabel: 'Cuardaigh gach fonn',
  popularTunes: 'Foinn choitianta',
  searchPrompt: 'Aimsigh fonn faoi aon ainm atá air',
  searchedSavedOnly: 'Níor cuardaíodh ach na foinn atá sábháilte',
  noResultsTitle: 'Níor aimsíodh aon fhonn',
  noResultsMessage: 'Bain triail as ainm eile, nó lig don aip éisteacht leis an bhfonn.',
  searchArchive: 'Cuardaigh The Session',
  archiveResults: 'Ó The Session',
  noArchiveResults: 'Níl aon fhonn eile ansin a bhfuil an t-ainm sin air.',

  alsoKnownAs: 'Nó {{aliases}}',
  moreAliases: '+{{hiddenCount}} eile',
  aliasesTitle: 'Ainmneacha eile',
  shareAbc: 'Comhroinn mar ABC',
  viewSource: 'Féach air ar The Session',
  sourceCredit: 'Sonraí ó The Session, ar fáil faoin gceadúnas Open Database License.',
};
