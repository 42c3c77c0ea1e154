import type { FakeTune } from './archive-content.ts';

/** Invented, model-written tunes that the fake archive has and the demo catalogue lacks. */
export const ARCHIVE_ONLY_TUNES: FakeTune[] = [
  {
    archiveTuneId: 991001,
    name: 'The Last Ferry to Inisheer',
    aliases: ['The Wet Timetable'],
    type: 'reel',
    popularity: 57,
    settings: [
      {
        archiveSettingId: 9910011,
        key: 'Dmajor',
        abc: [
          '|:DFAd BAFA|GBdB AFDF|EFGA BcdB|AFDF E2FE|',
          'DFAd BAFA|GBdB AFDF|GABc dBAG|FDEC D4:|',
          '|:!trill! f2df afdf|gfed cAce|f2df afdf|gece d2de|',
          'fgaf gfed|cdec BAFA|GABc dBAG|FDEC !fermata!D4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 991002,
    name: "Bríd's Borrowed Bicycle",
    aliases: [],
    type: 'slip jig',
    popularity: 23,
    settings: [
      {
        archiveSettingId: 9910021,
        key: 'Edorian',
        abc: [
          '|:"Em"E2G BAG FGA|B2e dBA B3|"D"D2F AGF DEF|GAB AFD E3:|',
          '|:e2f gfe dBd|e2f g2a fed|g2e f2d edB|ABd AFD E3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 991003,
    name: "The Lighthouse Keeper's Cat",
    aliases: ['Cat an Tí Solais'],
    type: 'jig',
    popularity: 41,
    settings: [
      {
        archiveSettingId: 9910031,
        key: 'Gmajor',
        abc: [
          '|:GBd edB|cAF GED|GBd efg|fdB A3|GBd edB|cAF GAB|ceg dBG|AGF G3:|',
          '|:gdg bag|fdf agf|ece gfe|dBG A3|gdg bag|fdf agf|efg dBG|AGF G3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 991004,
    name: 'The Crooked Milestone',
    aliases: [],
    type: 'three-two',
    popularity: 12,
    settings: [
      {
        archiveSettingId: 9910041,
        key: 'Adorian',
        abc: [
          '|:A2e2 edcB c2A2|G2d2 dcBA B2G2|A2e2 efge a2g2|edcB c2A2 A4:|',
          '|:a2e2 efga g2e2|g2d2 defg d2B2|c2e2 B2d2 A2c2|BAGB c2A2 A4:|',
        ].join('\n'),
      },
    ],
  },
];
