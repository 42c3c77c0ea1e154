import type { sessions as english } from '../en/sessions.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const sessions: IrishStrings<typeof english> = {
  addSession: 'Cuir seisiún leis',
  addSessionReason: 'Logáil isteach chun seisiún a chur leis.',
  view: { list: 'Liosta', map: 'Léarscáil', own: 'Liomsa' },
  mapLabel: 'Léarscáil na seisiún',
  nearYou: 'In aice leat',
  nearTown: '{{town}}',
  radius: 'Raon an chuardaigh',
  radiusValue: 'Raon an chuardaigh: {{distance}}',
  distance: '{{kilometers}}\u00A0km',
  group: {
    inProgress: 'Ar siúl anois',
    tonight: 'Anocht',
    thisWeek: 'An tseachtain seo',
    later: 'Níos déanaí',
    own: 'Do chuid seisiún',
    ownElsewhere: 'Do chuid seisiún eile',
  },
  truncated: 'Seo an {{limit}} is gaire. Cuardaigh baile chun cinn eile a fheiceáil.',
  empty: {
    title: 'Níl aon seisiún laistigh de {{distance}}',
    message: 'Cuardaigh níos faide ó bhaile, nó cuir ceann atá ar eolas agat leis.',
    nearest: 'An ceann is gaire: {{name}}, {{distance}} ar shiúl.',
    noneAnywhere: 'An bhfuil ceann ar eolas agat? Cuir leis é do cheoltóirí eile.',
    widenRadius: 'Leathnaigh an raon',
    openNearest: 'Féach ar an seisiún sin',
    ownTitle: 'Níl aon seisiún agat fós',
    ownMessage: 'Cláraigh le seisiún agus beidh sé anseo i gcónaí, fiú as líne.',
    showNearby: 'Taispeáin seisiúin in aice láimhe',
  },
  location: {
    title: 'Áit an chuardaigh',
    useMine: 'Úsáid mo shuíomh',
    searchTown: 'Cuardaigh baile',
    undetermined: {
      title: 'Aimsigh seisiúin in aice leat',
      message:
        'Úsáidtear do shuíomh, cruinn go dtí thart ar 100 m, don chuardach. Ní stóráiltear é.',
    },
    denied: {
      title: 'Aimsigh seisiúin de réir baile',
      message:
        'Cuardaigh baile thuas, nó tabhair cead suímh chun seisiúin in aice leat a fheiceáil.',
    },
    blocked: {
      title: 'Aimsigh seisiúin de réir baile',
      message:
        'Cuardaigh baile thuas, nó tabhair cead suímh sna Socruithe chun seisiúin in aice leat a fheiceáil.',
    },
    servicesOff: {
      title: 'Tá an suíomh múchta',
      message: 'Cuir na seirbhísí suímh ar siúl ar d’fhón, nó cuardaigh baile thuas.',
    },
    noFix: {
      title: 'Níor aimsíodh do shuíomh',
      message: 'Bíonn sé níos moille taobh istigh. Bain triail eile as, nó cuardaigh baile thuas.',
    },
  },
  places: {
    noResults: 'Gan toradh: “{{query}}”',
    noResultsHint: 'Seiceáil an litriú, nó cuardaigh an baile is gaire.',
    credits:
      '© rannpháirtithe OpenStreetMap (ODbL)\nSonraí bailte bunaithe ar GeoNames (CC\u00A0BY\u00A04.0)',
  },
  timeWithOffset: '{{time}} GMT{{offset}}',
  onNow: 'Ar siúl anois',
  archived: 'Sa chartlann',
  cancelledDates: 'Ar ceal: {{dates}}',
  next: {
    today: 'An chéad cheann eile: inniu ag {{time}}',
    tomorrow: 'An chéad cheann eile: amárach ag {{time}}',
    later: 'An chéad cheann eile: {{date}} ag {{time}}',
  },
  schedule: {
    pair: '{{first}} agus {{last}}',
    daily: 'gach lá',
    weekly: 'gach {{days}}',
    fortnightly: 'gach dara {{days}}',
    monthly: '{{days}} den mhí',
    first: 'an chéad {{days}}',
    last: 'an {{day}}',
    ordinal: {
      week1: 'an chéad',
      week2: 'an dara',
      week3: 'an tríú',
      week4: 'an ceathrú',
      week5: 'an cúigiú',
    },
    weekday: {
      plain: {
        day0: 'Domhnach',
        day1: 'Luan',
        day2: 'Máirt',
        day3: 'Céadaoin',
        day4: 'Déardaoin',
        day5: 'Aoine',
        day6: 'Satharn',
      },
      afterFirst: {
        day0: 'Domhnach',
        day1: 'Luan',
        day2: 'Mháirt',
        day3: 'Chéadaoin',
        day4: 'Déardaoin',
        day5: 'Aoine',
        day6: 'Satharn',
      },
      afterOrdinal: {
        day0: 'Domhnach',
        day1: 'Luan',
        day2: 'Máirt',
        day3: 'Céadaoin',
        day4: 'Déardaoin',
        day5: 'hAoine',
        day6: 'Satharn',
      },
      last: {
        day0: 'Domhnach deireanach',
        day1: 'Luan deireanach',
        day2: 'Mháirt dheireanach',
        day3: 'Chéadaoin dheireanach',
        day4: 'Déardaoin deireanach',
        day5: 'Aoine dheireanach',
        day6: 'Satharn deireanach',
      },
    },
  },
  detail: {
    directions: 'Treoracha',
    dates: 'Dátaí',
    isRegular: 'Is gnáthóir anseo thú',
    isNotRegular: 'An mbíonn tú anseo go minic?',
    join: 'Cláraigh',
    leave: 'Fág',
    leaveTitle: 'An bhfuil tú ag fágáil an tseisiúin?',
    leaveMessage:
      'Ní chuirfear a chuid oícheanta san áireamh duit feasta. Fanfaidh gach rud a bhreac tú síos.',
    leaveConfirm: 'Fág an seisiún',
    archivedNotice: 'Tá an seisiún seo sa chartlann. Coinnítear a stair.',
    restore: 'Athchóirigh',
    showMore: 'Léigh tuilleadh',
    tab: { tunes: 'Foinn', regulars: 'Gnáthóirí', nights: 'Oícheanta' },
    organizer: 'Eagraí',
    regularSince: 'Cláraithe: {{month}} {{year}}',
    empty: {
      tunes: {
        title: 'Níor breacadh síos aon fhonn fós',
        message: 'Beidh na foinn anseo, agus na cinn is coitianta ar barr.',
      },
      regulars: {
        title: 'Níl aon ghnáthóir ann fós',
        message: 'Cláraigh agus bí ar an gcéad duine.',
      },
      nights: {
        title: 'Níor breacadh síos aon oíche fós',
        message: 'Coinnítear sraitheanna gach oíche anseo, in ord.',
      },
    },
  },
  upcoming: {
    title: 'Dátaí atá le teacht',
    cancelled: 'Ar ceal',
    cancel: 'Cealaigh',
    reinstate: 'Cuir ar ais',
    creatorHint:
      'Cealaigh dáta nach mbeidh an seisiún ar siúl, agus feicfidh ceoltóirí an chéad cheann eile.',
  },
};
