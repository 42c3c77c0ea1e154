import type { DemoTune } from './demo-tune.ts';

export const MARCHES_AND_DANCES: DemoTune[] = [
  {
    archiveTuneId: 990057,
    name: "Brian Boru's March",
    aliases: [],
    type: 'march',
    meter: '6/8',
    popularity: 1700,
    settings: [
      {
        archiveSettingId: 9900571,
        key: 'Aminor',
        abc: [
          '|:ed|c2A A2d|c2A Adc|B2G G2c|B2G Ged|',
          'c2A A2d|c2A A2B|cde d2e|c2A A:|',
          '|:AB|c2d e2d|e2d edc|B2c d2c|d2c dcB|',
          'c2d e2d|e2d e2d|c2A A2A|A3 A:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990058,
    name: 'The Dawning of the Day',
    aliases: ['Fáinne Geal an Lae', 'Raglan Road'],
    type: 'march',
    meter: '4/4',
    popularity: 1300,
    settings: [
      {
        archiveSettingId: 9900581,
        key: 'Dmajor',
        abc: [
          'DE|F2F2 F2EF|A2A2 B2AF|D2FE D2D2|D6 A2|',
          'B3A B2d2|F3E D2F2|A2F2 d2F2|E6 A2|',
          'B3A B2d2|F3E D2F2|A2F2 d2F2|E6 DE|',
          'F2F2 F2EF|A2A2 B2AF|D2FE D2D2|D6|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990059,
    name: 'The Minstrel Boy',
    aliases: ['The Moreen'],
    type: 'march',
    meter: '4/4',
    popularity: 800,
    settings: [
      {
        archiveSettingId: 9900591,
        key: 'Gmajor',
        abc: [
          '|:D2|G3A cBAG|B2d2 g2fg|e2d2 B>cdB|A4 G2:|',
          'd2|g2f2 e2fg|f2e2 d3d|e3B B2^d2|e3f g2g2|',
          'G3A cBAG|B2d2 g2fg|e2d2 B>cdB|A4 G2|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990060,
    name: 'The Stack of Barley',
    aliases: ['The Little Stack of Barley', 'Stáicín Eorna'],
    type: 'barndance',
    meter: '4/4',
    popularity: 1400,
    settings: [
      {
        archiveSettingId: 9900601,
        key: 'Gmajor',
        abc: [
          '|:gf|efed B2dB|A2AB AGEG|AGAB cBcd|e2A2 A2gf|',
          'efed B2dB|A2AB AGEG|DEGA BdAc|B2G2 G2:|',
          '|:GA|Bdef g2fg|agfg edBd|g2fg edBd|e2A2 A2ga|',
          'bgaf gfed|BdAB AGEG|DEGA BdAc|B2G2 G2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990061,
    name: 'The Keel Row',
    aliases: ['Weel May the Keel Row'],
    type: 'strathspey',
    meter: '4/4',
    popularity: 700,
    settings: [
      {
        archiveSettingId: 9900611,
        key: 'Gmajor',
        abc: [
          '|:c|B2G>B c2A>c|B2G>B A>FD>c|B2G>B c2A>c|B>GA>F G3:|',
          '|:c|B<dd>g e2d>c|B2G>B A>FD>c|B<dd>g e2d>c|B>GA>F G3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990062,
    name: 'King of the Fairies',
    aliases: ['Rí na Sióg', 'Your Old Wig Is the Love of My Heart'],
    type: 'other',
    meter: '4/4',
    popularity: 3300,
    settings: [
      {
        archiveSettingId: 9900621,
        key: 'Edorian',
        abc: [
          '|:B,2|EDEF GFGA|B2B2 G2GA|B2E2 EFGE|FGFE D2B,2|',
          'EDEF GFGA|BAGB d3c|B2E2 GFED|E6:|',
          '|:d2|e2e2 Bdef|gagf e3f|e2B2 BABc|dedc BcdB|',
          'e2B2 Bdef|gagf efed|Bdeg fedf|e6 ef|',
          'g3e f3d|edBc d3e|dBAF GABc|dBAF GFED|',
          'B,2E2 EFGA|B2e2 edef|e2B2 BAGF|E6:|',
        ].join('\n'),
      },
    ],
  },
];
