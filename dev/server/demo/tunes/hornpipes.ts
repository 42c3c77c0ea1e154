import type { DemoTune } from './demo-tune.ts';

export const HORNPIPES: DemoTune[] = [
  {
    archiveTuneId: 990038,
    name: 'The Boys of Bluehill',
    aliases: ['The Boys of Blue Hill', 'The Beaux of Oak Hill'],
    type: 'hornpipe',
    meter: '4/4',
    popularity: 4300,
    settings: [
      {
        archiveSettingId: 9900381,
        key: 'Dmajor',
        abc: [
          '|:FA|BAFA D2FA|BA (3Bcd e2de|faaf egfe|dfed B2dB|',
          'BAFA D2FA|BA (3Bcd e2de|faaf egfe|d2f2 d2:|',
          '|:fg|afdf a2gf|efga b2ag|faaf egfe|dfed B2dB|',
          'BAFA D2FA|BA (3Bcd e2de|faaf egfe|d2f2 d2:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900382,
        key: 'Dmajor',
        abc: [
          '|:d>B|B>AF>A D2F>A|B>A (3Bcd e2d>e|f>ag>f e>gf>e|d>fe>d B2d>B|',
          'B>AF>A D2F>A|B>A (3Bcd e2d>e|f>ag>f e>gf>e|d2f2 d2:|',
          '|:f>g|a>fd>f a>gf>g|e>fg>a b2a>g|f>ag>f e>gf>e|d>fe>d B2d>B|',
          'B>AF>A D2F>A|B>A (3Bcd e2d>e|f>ag>f e>gf>e|d2f2 d2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990039,
    name: 'The Harvest Home',
    aliases: ['The Cork Hornpipe', 'Deireadh an Fhómhair'],
    type: 'hornpipe',
    meter: '4/4',
    popularity: 4000,
    settings: [
      {
        archiveSettingId: 9900391,
        key: 'Dmajor',
        abc: [
          '|:AF|DAFA DAFA|defe dcBA|eAfA gAfA|(3efe (3dcB (3ABA (3GFE|',
          'DAFA DAFA|defe dcBA|eAfA gece|d2f2 d2:|',
          '|:cd|eA (3AAA fA (3AAA|gAfA eA (3AAA|eAfA gAfA|(3efe (3dcB (3ABA (3GFE|',
          'DAFA DAFA|defe dcBA|eAfA gece|d2f2 d2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990040,
    name: 'The Rights of Man',
    aliases: ['Cearta an Duine'],
    type: 'hornpipe',
    meter: '4/4',
    popularity: 4100,
    settings: [
      {
        archiveSettingId: 9900401,
        key: 'Eminor',
        abc: [
          '|:GA|(3BcB (3ABA (3GAG (3FGF|EFGA B2ef|gfed edBd|cBAG A2GA|',
          'BcAB GAFG|EFGA B2ef|gfed Bgfg|e2E2 E2:|',
          '|:ga|babg efga|babg egfe|d^cde fefg|afdf a2gf|',
          'edef gfga|bgaf gfef|gfed Bgfg|e2E2 E2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990041,
    name: 'Off to California',
    aliases: ['The Whiskey Hornpipe'],
    type: 'hornpipe',
    meter: '4/4',
    popularity: 3400,
    settings: [
      {
        archiveSettingId: 9900411,
        key: 'Gmajor',
        abc: [
          '|:(3DEF|GFGB AGED|GBdg e2 (3def|gfgd edBG|ABAG E2 (3DEF|',
          'GFGB AGED|GBdg e2 (3def|gfgd edBG|ABAF G2:|',
          '|:(3def|gfeg fedf|edef edBd|gfgd edBG|ABAG E2 (3DEF|',
          'GFGB AGED|GBdg e2 (3def|gfgd edBG|ABAF G2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990042,
    name: 'The Liverpool',
    aliases: [],
    type: 'hornpipe',
    meter: '4/4',
    popularity: 1200,
    settings: [
      {
        archiveSettingId: 9900421,
        key: 'Dmajor',
        abc: [
          '|:AG|FDFA dfaf|gfec dcBA|G2BG F2AF|EDEF GBAG|',
          'FDFA dfaf|gfec dcBA|dfaf bgec|d2f2 d2:|',
          '|:(3ABc|d2fd c2ec|BABc dcBA|G2BG F2AF|EDEF GBAG|',
          'FDFA dfaf|gfec dcBA|dfaf bgec|d2f2 d2:|',
        ].join('\n'),
      },
    ],
  },
];
