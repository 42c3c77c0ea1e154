import type { account as english } from '../en/account.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const account: IrishStrings<typeof english> = {
  guestTitle: 'Coinnigh do chuid fonn',
  editName: 'Athraigh an t-ainm taispeána',
  memberSince: 'Cláraithe: {{date}}',
  syncPaused: 'Tá an sioncronú ar sos.',
  preferences: 'Socruithe',
  language: 'Teanga',
  locale: { en: 'Béarla', ga: 'Gaeilge', system: 'Mar atá ar an bhfón' },
  theme: 'Téama',
  themeName: { system: 'Mar atá ar an bhfón', light: 'Geal', dark: 'Dorcha' },
  yourTunes: 'Do chuid fonn',
  tunebookSync: 'Sioncronú leabhair fonn',
  neverSynced: 'Tabhair isteach do leabhar fonn ó The Session',
  lastSynced: 'An sioncronú is déanaí: {{date}}',
  library: 'Foinn as líne',
  librarySize: '{{megabytes}} MB',
  libraryEmpty: 'Níl aon rud sábháilte fós',
  libraryRefreshing: 'Á nuashonrú…',
  export: {
    title: 'Easpórtáil',
    caption: 'Do liosta agus na foinn a bhreac tú síos',
    signInReason: 'Logáil isteach chun do chuid fonn a easpórtáil.',
    tunesCsv: 'Liosta fonn mar scarbhileog',
    tunesAbc: 'Liosta fonn mar nodaireacht',
    entriesCsv: 'Do chuid iontrálacha mar scarbhileog',
    csvFile: 'Comhad CSV',
    abcFile: 'Comhad ABC',
    empty: 'Níl aon rud le heaspórtáil fós',
    tunesFileName: 'foinn',
    entriesFileName: 'iontrálacha',
    column: {
      tune: 'Fonn',
      type: 'Cineál',
      key: 'Gléas',
      status: 'Stádas',
      added: 'Curtha leis',
      archiveId: 'Uimhir ar The Session',
      date: 'Dáta',
      session: 'Seisiún',
      venue: 'Ionad',
      set: 'Sraith',
      loggedAt: 'Am',
    },
  },
  about: 'Eolas agus príobháideacht',
  signOut: 'Logáil amach',
  signOutTitle: 'Logáil amach roimh shioncronú?',
  signOutPending_one:
    'Tá iontráil amháin le sioncronú. Fanfaidh sí ar an bhfón seo go dtí go logálfaidh tú isteach arís.',
  signOutPending_two:
    'Tá {{count}} iontráil le sioncronú. Fanfaidh siad ar an bhfón seo go dtí go logálfaidh tú isteach arís.',
  signOutPending_few:
    'Tá {{count}} iontráil le sioncronú. Fanfaidh siad ar an bhfón seo go dtí go logálfaidh tú isteach arís.',
  signOutPending_many:
    'Tá {{count}} n-iontráil le sioncronú. Fanfaidh siad ar an bhfón seo go dtí go logálfaidh tú isteach arís.',
  signOutPending_other:
    'Tá {{count}} iontráil le sioncronú. Fanfaidh siad ar an bhfón seo go dtí go logálfaidh tú isteach arís.',
  delete: 'Scrios an cuntas',
  deleteTitle: 'An scriosfar do chuntas?',
  deleteMessage:
    'Scriosfar do sheoladh ríomhphoist, do liosta fonn agus do bhallraíocht go deo. Fanfaidh na foinn a bhreac tú síos i liosta gach oíche, faoin ainm “Iarbhall”.',
  deleteConfirm: 'Scrios mo chuntas',
  deleted: 'Scriosadh do chuntas',
  aboutPage: {
    privacy: 'Príobháideacht',
    audioTitle: 'Fanann an fhuaim ar d’fhón',
    audio:
      'Ní sheolann an aip ach na nótaí a chloiseann sí. Ní shábháiltear agus ní sheoltar taifeadadh riamh.',
    locationTitle: 'Ní choinnítear do shuíomh',
    location:
      'Slánaítear é go dtí thart ar 100 méadar, agus ní úsáidtear é ach chun seisiúin agus áiteanna in aice leat a aimsiú.',
    visibilityTitle: 'An méid a fheiceann daoine eile',
    visibility:
      'Is féidir le duine ar bith d’ainm taispeána, do chuid seisiún agus na foinn a bhreacann tú síos a fheiceáil. Tá do sheoladh ríomhphoist agus do liosta fonn príobháideach.',
    reportsTitle: 'Tuairiscí earráide',
    reports:
      'Ní bhíonn seoladh ríomhphoist, cód ná suíomh i dtuairiscí faoi earráidí nó faoi luas.',
    credits: 'Admhálacha',
    archiveName: 'The Session',
    archive: 'Sonraí fonn ó thesession.org, ar fáil faoin gceadúnas ODbL.',
    mapDataName: 'OpenStreetMap',
    mapData: 'Tithe tábhairne agus sráidbhailte © rannpháirtithe OpenStreetMap, ceadúnas ODbL.',
    townDataName: 'GeoNames',
    townData: 'Sonraí bailte bunaithe ar GeoNames, CC BY 4.0.',
    engraverName: 'abcjs',
    engraver: 'Tarraingítear an nodaireacht le abcjs, ceadúnas MIT.',
    translation:
      'Samhail teanga a scríobh an Ghaeilge san aip seo, agus níor léigh cainteoir líofa fós í.',
  },
};
