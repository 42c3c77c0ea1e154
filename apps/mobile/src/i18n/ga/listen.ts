import type { listen as english } from '../en/listen.ts';
import type { IrishStrings } from '../irish-strings.ts';

export const listen: IrishStrings<typeof english> = {
  start: 'Tosaigh ag éisteacht',
  stop: 'Stop den éisteacht',
  again: 'Éist arís',
  tapToListen: 'Brúigh chun éisteacht',
  ofDuration: 'as {{duration}}',
  idle: { title: 'Cén fonn é sin?', message: 'Is leor cúpla barra.\nNí fhágann an fhuaim an fón.' },
  idleOffline: 'Tá tú as líne, mar sin cuardófar na foinn atá sábháilte ar an bhfón seo.',
  requestingPermission: {
    title: 'Á ullmhú…',
    message: 'Tá an micreafón ag teastáil chun an fonn a chloisteáil.',
  },
  recording: { title: 'Ag éisteacht…', message: 'Stopann sé nuair a aithníonn sé an fonn' },
  recordingQuiet: { title: 'Tá sé an-chiúin…', message: 'Bog níos gaire don cheol' },
  identifying: { title: 'Ag lorg an fhoinn…', message: 'Na nótaí á gcur i gcomparáid' },
  permissionDenied: {
    title: 'Tá an micreafón ag teastáil',
    message:
      'Úsáidtear an micreafón chun an fonn a chloisteáil, agus ní fhágann an fhuaim an fón. Ceadaigh é sna Socruithe, agus tar ar ais ansin.',
  },
  microphoneUnavailable: {
    title: 'Tá an micreafón in úsáid',
    message: 'Seans go bhfuil glao nó aip eile á úsáid.',
  },
  tooQuiet: {
    title: 'Níl an ceol sách ard',
    message: 'Bog níos gaire don cheol, agus cinntigh nach bhfuil an micreafón clúdaithe.',
  },
  interrupted: {
    title: 'Cuireadh isteach ar an éisteacht',
    message: 'Stopann an éisteacht nuair a fhaigheann tú glao nó nuair a fhágann tú an aip.',
    identify: 'Bain triail as ar chuala sé',
  },
  failed: { title: 'Níor oibrigh sé sin', message: 'Tharla earráid. Bain triail eile as.' },
  noMatch: {
    title: 'Níor aithníodh an fonn',
    message: 'Bain triail eile as níos gaire do cheoltóir, ar shiúl ón gcaint.',
  },
  noSavedMatch: {
    title: 'Níor aithníodh an fonn',
    message:
      'Níor cuardaíodh ach na foinn atá sábháilte ar an bhfón seo. Coinneofar na nótaí, agus cuardófar an chatalóg iomlán nuair a bheidh ceangal ann arís.',
  },
  unreachable: {
    title: 'Níl teacht ar an bhfreastalaí',
    message: 'Coinneofar na nótaí, agus cuardófar iad chomh luath is a bheidh ceangal ann arís.',
  },
  savedTunesOnly: 'Níor cuardaíodh ach foinn shábháilte',
  bestMatch: 'An fonn is cosúla',
  otherCandidates: 'Nó ceann díobh seo',
  confidence: '{{percent}}%',
  playsAtYourSessions: '{{plays}} ag do chuid seisiún',
  addToList: 'Cuir le mo liosta',
  inList: 'Ar mo liosta: {{status}}',
  logToTonight: 'Breac síos anocht',
  logAsNewSet: 'Cuir i sraith nua',
  logAsUnknown: 'Breac síos mar fhonn gan ainm',
  logged: 'Breactha síos: {{name}}',
  logInstead: 'Cuir é seo ina áit',
  logsToSet: 'Le cur i sraith {{number}}',
  signInToLog: 'Logáil isteach chun an fonn seo a bhreacadh síos.',
  nameEntry: 'Ainmnigh an fonn gan ainm',
  nameOffer: {
    title: 'Aithníodh an ceol',
    message: 'Cuardaíodh an chatalóg iomlán don cheol a bhreac tú síos gan ainm.',
    loggedAt: 'Fonn gan ainm · {{time}}',
    accept: 'Úsáid an t-ainm seo',
    dismiss: 'Fág gan ainm',
  },
  lateMatch: 'Aithníodh an fonn: {{name}}',
  recent: {
    title: 'Torthaí le déanaí',
    lastHeard: 'An ceann deireanach: {{name}}',
    pending: 'Ag fanacht le ceangal',
    clear: 'Glan',
    clearTitle: 'Glan na torthaí le déanaí?',
    clearMessage:
      'Imeoidh na cinn atá ag fanacht le ceangal freisin. Fanfaidh na foinn a breacadh síos.',
  },
};
