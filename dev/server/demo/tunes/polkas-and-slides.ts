import type { DemoTune } from './demo-tune.ts';

export const POLKAS_AND_SLIDES: DemoTune[] = [
  {
    archiveTuneId: 990043,
    name: "Egan's",
    aliases: ['The Kerry Polka', "Peg Ryan's"],
    type: 'polka',
    meter: '2/4',
    popularity: 2400,
    settings: [
      {
        archiveSettingId: 9900431,
        key: 'Dmajor',
        abc: [
          '|:fA BA|fA BA|d2 e>f|ed BA|',
          'fA BA|fA BA|d2 e>f|ed d2:|',
          '|:fa f>e|ed BA|d2 e>f|ed BA|',
          'fa f>e|ed BA|d2 e>f|ed d2:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900432,
        key: 'Gmajor',
        abc: [
          '|:BD ED|BD ED|G2 A>B|AG ED|',
          'BD ED|BD ED|G2 A>B|AG G2:|',
          '|:Bd B>A|AG ED|G2 A>B|AG ED|',
          'Bd B>A|AG ED|G2 A>B|AG G2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990044,
    name: "John Ryan's",
    aliases: ["Sean Ryan's", 'The Keadue'],
    type: 'polka',
    meter: '2/4',
    popularity: 2700,
    settings: [
      {
        archiveSettingId: 9900441,
        key: 'Dmajor',
        abc: [
          '|:dd B/c/d/B/|AF AF|dd B/c/d/B/|AF ED|',
          'dd B/c/d/B/|AF Ad/e/|fd ec|d2 d2:|',
          '|:fd de/f/|gf ed/e/|fd Ad|fd/f/ a>g|',
          'fd de/f/|gf ed/e/|fd ec|d2 d2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990045,
    name: 'The Britches Full of Stitches',
    aliases: ['The Breeches Full of Stitches'],
    type: 'polka',
    meter: '2/4',
    popularity: 2000,
    settings: [
      {
        archiveSettingId: 9900451,
        key: 'Amajor',
        abc: [
          '|:A>B cA|BA cA|A>B cA|BA F2|',
          'A>B cA|BA ce|A>B AF|FE E2:|',
          '|:e>f ec|BA Bc|e>f ec|BA F2|',
          'e>f ec|BA Bc|A>B AF|FE E2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990046,
    name: 'Maggie in the Woods',
    aliases: ['Maggie in the Wood'],
    type: 'polka',
    meter: '2/4',
    popularity: 1500,
    settings: [
      {
        archiveSettingId: 9900461,
        key: 'Gmajor',
        abc: [
          '|:G>D GA|Be e/f/g/e/|dB B/A/G/A/|BA A/B/A/F/|',
          'G>D GA|Be e/f/g/e/|dB A/B/A|G2 G2:|',
          '|:g>f ed|ef g>e|dB B/A/G/A/|BA A2|',
          'g>f ed|ef g>e|dB A/B/A|G2 G2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990047,
    name: 'The Rakes of Mallow',
    aliases: [],
    type: 'polka',
    meter: '2/4',
    popularity: 1600,
    settings: [
      {
        archiveSettingId: 9900471,
        key: 'Gmajor',
        abc: [
          '|:GB GB|GB c/B/A/G/|FA FA|FA d/c/B/A/|',
          'GB GB|GB d>B|c/B/A/G/ F/G/A/c/|BG G2:|',
          '|:gf/e/ dc|Bc d2|gf/e/ dc|Bd A2|',
          'gf/e/ dc|Bc d>B|c/B/A/G/ F/G/A/c/|BG G2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990048,
    name: 'The Road to Lisdoonvarna',
    aliases: [],
    type: 'slide',
    meter: '12/8',
    popularity: 3600,
    settings: [
      {
        archiveSettingId: 9900481,
        key: 'Edorian',
        abc: [
          '|:E2B B2A B2c d3|F2A ABA D2E FED|E2B B2A B2c d3|cdc B2A B2E E3:|',
          '|:e2f gfe d2B Bcd|c2A ABc d2B B3|e2f gfe d2B Bcd|cdc B2A B2E E3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990049,
    name: 'Merrily Kiss the Quaker',
    aliases: ['Merrily Kissed the Quaker', "The Quaker's Wife"],
    type: 'slide',
    meter: '12/8',
    popularity: 2900,
    settings: [
      {
        archiveSettingId: 9900491,
        key: 'Gmajor',
        abc: [
          '|:GAB D2B c2A BGE|GAB DEG A2A AGE|GAB D2B c2A BGE|GAB DEF G3 G3:|',
          '|:BGG AGG BGG AGG|GAB DEG A2A AGA|BGG AGG BGG AGG|GAB DEF G3 G3:|',
          '|:g2g a2a bge dBd|g2g gab a3 agf|g2g f2f ege dBA|GAB DEF G3 G3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990050,
    name: 'The Brosna',
    aliases: ['The Lonesome Road to Dingle'],
    type: 'slide',
    meter: '12/8',
    popularity: 1100,
    settings: [
      {
        archiveSettingId: 9900501,
        key: 'Gmajor',
        abc: [
          '|:D2G G2A BAB d2B|A2D FED A2D FED|D2G G2A BAB d2B|A2D FED G3 G3:|',
          '|:g2f efg f2e d2B|c2B A2B c2d e3|g2f efg f2e d2B|c2A F2A G3 G3:|',
        ].join('\n'),
      },
    ],
  },
];
