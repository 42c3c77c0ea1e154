import type { DemoTune } from './demo-tune.ts';

export const WALTZES_AND_MAZURKAS: DemoTune[] = [
  {
    archiveTuneId: 990051,
    name: 'Sí Bheag, Sí Mhór',
    aliases: ['Sheebeg and Sheemore', 'Sí Beag Sí Mór', 'The Bonny Cuckoo'],
    type: 'waltz',
    meter: '3/4',
    popularity: 3900,
    settings: [
      {
        archiveSettingId: 9900511,
        key: 'Dmajor',
        abc: [
          '|:de|f3e d2|d2de d2|B4 A2|F4 A2|',
          'BA Bc d2|e4 de|f4 e2|d4 f2|',
          'B4 e2|A4 d2|F4 E2|D4 f2|',
          'B4 e2|A4 dc|d6-|d4:|',
          '|:de|f3e d2|ed ef a2|b4 a2|f4 ed|',
          'e4 a2|f4 e2|d4 B2|B4 A2|',
          'F4 E2|D4 f2|B4 e2|A4 a2|',
          'ba gf ed|e4 dc|d6-|d4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990052,
    name: 'The South Wind',
    aliases: ['An Ghaoth Aneas', 'Southwind'],
    type: 'waltz',
    meter: '3/4',
    popularity: 1900,
    settings: [
      {
        archiveSettingId: 9900521,
        key: 'Gmajor',
        abc: [
          '|:c2|B3A G2|B3c d2|A6|A4 c2|',
          'B3A G2|E3D E2|G6-|G4:|',
          'd2|g4 g2|g2f2e2|d6|d4 c2|',
          'B3A G2|B3c d2|A6|A4 d2|',
          'g3a g2|g2f2e2|d6|d4 c2|',
          'B3A G2|A3G F2|G6-|G4|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990053,
    name: 'Planxty Irwin',
    aliases: ['Colonel John Irwin'],
    type: 'waltz',
    meter: '3/4',
    popularity: 2100,
    settings: [
      {
        archiveSettingId: 9900531,
        key: 'Gmajor',
        abc: [
          '|:d2|g4 f2|e3f g2|d4 c2|B3A G2|',
          'c4 A2|B3c d2|F4 G2|A4 d2|',
          'g4 f2|e3f g2|d4 c2|B3A G2|',
          'c4 A2|B3c d2|G4 F2|G4:|',
          '|:d2|g4 g2|g2f2g2|a4 a2|a2f2d2|',
          'b4 b2|a3b g2|f3g e2|d2e2f2|',
          'g4 f2|e3f g2|d4 c2|B3A G2|',
          'c4 A2|B3c d2|G4 F2|G4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990054,
    name: 'Fanny Power',
    aliases: ['Planxty Fanny Power', 'Mrs Trench'],
    type: 'waltz',
    meter: '3/4',
    popularity: 1800,
    settings: [
      {
        archiveSettingId: 9900541,
        key: 'Gmajor',
        abc: [
          '|:D2|G4 D2|G3A B2|c4 B2|A4 G2|',
          'F4 E2|D3E D2|F4 G2|A4 c2|',
          'B3A G2|B2c2d2|e4 A2|A4 G2|',
          'F4 E2|D2G2F2|G6-|G4:|',
          '|:Bc|d2Bc d2|d2Bc d2|G3A G2|G2B2d2|',
          'e2cd e2|e2cd e2|A3B A2|A4 c2|',
          'B2c2d2|e2f2g2|f2g2a2|d4 c2|',
          'B3A G2|A2c2F2|G6-|G4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990055,
    name: 'Shoe the Donkey',
    aliases: ['The Varsovienne', "Father Halpin's Top Coat"],
    type: 'mazurka',
    meter: '3/4',
    popularity: 900,
    settings: [
      {
        archiveSettingId: 9900551,
        key: 'Gmajor',
        abc: [
          '|:DG|B2B2 DG|B2B2 DG|B2c2 B2|A4 DF|',
          'A2A2 DF|A2A2 DF|A2B2 A2|G4:|',
          '|:Bc|d2g2 f2|A4 AB|c2e2 d2|B4 GA|',
          'B2B2 A2|c4 Bc|d2e2 F2|G4:|',
        ].join('\n'),
      },
    ],
  },
];
