import type { DemoTune } from './demo-tune.ts';

export const REELS: DemoTune[] = [
  {
    archiveTuneId: 990001,
    name: 'The Silver Spear',
    aliases: ['The Silver Tip', 'The New Mown Meadow'],
    type: 'reel',
    meter: '4/4',
    popularity: 5200,
    settings: [
      {
        archiveSettingId: 9900011,
        key: 'Dmajor',
        abc: [
          '|:FA~A2 BAFA|dfed BddA|FA~A2 BAFA|dfed B2AG|',
          'FA~A2 BAFA|dfed Bdde|g2ge f2fe|dfed B2A2:|',
          '|:fa~a2 bfaf|gfed Bdde|fa~a2 bfaf|gfed B2A2|',
          'fa~a2 bfaf|gfed Bdde|g2ge f2fe|dfed B2A2:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900012,
        key: 'Dmajor',
        abc: [
          'A|:FA (3AAA BAFA|dfed BcdA|FA (3AAA BAFA|dfed (3BcB AG|',
          'FA (3AAA BAFA|dfed Bdef|~g3e ~f3e|1 dfed B2AG:|2 dfed B2Ag||',
          '|:fa (3aaa bfaf|gfed Bcde|fa (3aaa bfaf|gfed (3BcB Ag|',
          'fa (3aaa bfaf|gfed Bdef|~g3e ~f3e|1 dfed B2Ag:|2 dfed B2A|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990002,
    name: "Cooley's",
    aliases: ["Joe Cooley's", "Luttrell's Pass", 'Ríl na Tulaí'],
    type: 'reel',
    meter: '4/4',
    popularity: 6100,
    settings: [
      {
        archiveSettingId: 9900021,
        key: 'Edorian',
        abc: [
          '|:D2|EBBA B2EB|B2AB dBAG|FDAD BDAD|FDFA dAFD|',
          'EBBA B2EB|B2AB defg|afec dBAF|DEFD E2:|',
          '|:gf|eB~B2 efge|eB~B2 gedB|A2FA DAFA|A2FA defg|',
          'eB~B2 eBgB|eB~B2 defg|afec dBAF|DEFD E2:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900022,
        key: 'Edorian',
        abc: [
          '|:"Em"EBBA ~B2EB|~B2AB dBAG|"D"(3FED AD BDAD|(3FED FA BAGF|',
          '"Em"EBBA ~B2EB|~B2AB defg|"D"afef dBAF|1 DEFD "Em"E3D:|2 DEFD "Em"E2gf||',
          '|:"Em"eB~B2 eBfB|eB~B2 gedB|"D"~A2FA DAFA|~A2FA defd|',
          '"Em"eB~B2 efgf|eB~B2 defg|"D"afef dBAF|1 DEFD "Em"E2gf:|2 DEFD "Em"E4|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990003,
    name: 'The Banshee',
    aliases: ["McMahon's", "James McMahon's"],
    type: 'reel',
    meter: '4/4',
    popularity: 4300,
    settings: [
      {
        archiveSettingId: 9900031,
        key: 'Gmajor',
        abc: [
          '|:G2GD EDEG|AGAB d2Bd|eged BAGA|BAGE EDDE|',
          'G2GD EDEG|AGAB d2Bd|eged BAGA|BAGE EDD2:|',
          '|:eaag efge|dBBA B2Bd|eB~B2 gBfB|eBBA B2Bd|',
          'eaag efge|dBBA B2Bd|eged BAGA|BAGE EDD2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990004,
    name: 'The Wise Maid',
    aliases: ['All Around the World', "Doherty's"],
    type: 'reel',
    meter: '4/4',
    popularity: 3900,
    settings: [
      {
        archiveSettingId: 9900041,
        key: 'Dmajor',
        abc: [
          '|:~F3G FEDE|FAAB AFED|d2eg fdec|dBAF BEEG|',
          '~F3G FEDE|FAAB AFED|d2eg fdec|dBAG FDD2:|',
          '|:d2AG FDFA|dfaf gfeg|fAdf eAce|dfed cAA2|',
          'BDGB ADFA|dfaf gfed|(3Bcd ce dfeg|fdec d4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990005,
    name: 'The Maid Behind the Bar',
    aliases: ['The Barmaid', 'Kiss the Maid Behind the Bar', "Judy's"],
    type: 'reel',
    meter: '4/4',
    popularity: 5000,
    settings: [
      {
        archiveSettingId: 9900051,
        key: 'Dmajor',
        abc: [
          '|:FAAB AFED|FAAB ABde|fBBA Bcde|fBBA BcdA|',
          'FAAB AFED|FAAB ABde|fBBA BcdB|AFEF D4:|',
          '|:faab afde|fdad fdde|fBBA Bcde|fBBA Bcde|',
          'faab afde|fdad fdde|fBBA BcdB|AFEF D4:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900052,
        key: 'Dmajor',
        abc: [
          '|:FAAB AFED|FAAB A2de|fBBA Bcde|f2af edBA|',
          'FAAB AFED|FAAB A2de|fBBA BcdB|1 AFEF D3E:|2 AFEF D2de||',
          '|:faag fdde|(3fed ad fddf|efga beef|(3gfe be geeg|',
          'fgaf bfaf|defd e2de|fBBA BcdB|1 AFEF D2de:|2 AFEF D4|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990006,
    name: 'Drowsy Maggie',
    aliases: ['Drowsie Maggie'],
    type: 'reel',
    meter: '4/4',
    popularity: 6400,
    settings: [
      {
        archiveSettingId: 9900061,
        key: 'Edorian',
        abc: [
          '|:E2BE dEBE|E2BE AFDF|E2BE dEBE|BABc dAFD:|',
          'd2fd c2ec|defg afge|d2fd c2ec|BABc dAFA|',
          'd2fd c2ec|defg afge|afge fdec|BABc dAFD|]',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900062,
        key: 'Edorian',
        abc: [
          '|:~E2BE dEBE|~E2BE AFDF|~E2BE dEBE|1 (3Bcd ec dAFD:|2 (3Bcd ec dABc||',
          'd2fd c2ec|defg a2ag|fdfd c2ec|BABc dABc|',
          'd2fd c2ec|defg a2fg|afge fdec|(3Bcd ec dAFD|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990007,
    name: 'The Sally Gardens',
    aliases: ['The Salley Gardens', 'Na Garranta Sailí'],
    type: 'reel',
    meter: '4/4',
    popularity: 3800,
    settings: [
      {
        archiveSettingId: 9900071,
        key: 'Gmajor',
        abc: [
          '|:G2DG BAGB|dBeB dBAB|d2Bd efge|dBAB GEDE|',
          'G2DG BAGB|dBeB dBAB|d2Bd efge|dBAB G4:|',
          '|:dggf g2de|g2bg ageg|eaag a2eg|a2bg ageg|',
          'dggf g2de|g2bg ageg|d2Bd efge|dBAB G4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990008,
    name: 'The Wind That Shakes the Barley',
    aliases: ['An Ghaoth a Bhogann an Eorna'],
    type: 'reel',
    meter: '4/4',
    popularity: 4000,
    settings: [
      {
        archiveSettingId: 9900081,
        key: 'Dmajor',
        abc: [
          '|:A2AB AFED|B2BA BcdB|A2AB AFED|gfed BcdB:|',
          'f2fd g2ge|f2fd Bcde|f2fd g2ge|afed Bcde|',
          'f2fd g2ge|f2fd Bcde|defg afbf|afed BcdB|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990009,
    name: "Miss McLeod's",
    aliases: ["Mrs McLeod's", 'Hop High Ladies', "Miss McCloud's"],
    type: 'reel',
    meter: '4/4',
    popularity: 3100,
    settings: [
      {
        archiveSettingId: 9900091,
        key: 'Gmajor',
        abc: [
          '|:G2BG dGBG|B2BA BcBA|G2BG dGBG|A2AG AcBA|',
          'G2BG dGBG|B2BA B2d2|e2ef edef|gedB AcBA:|',
          '|:G2gf edeg|B2BA BcBA|G2gf edeg|a2ab aged|',
          'G2gf edeg|B2BA B2d2|e2ef edef|gedB AcBA:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900092,
        key: 'Amajor',
        abc: [
          '|:A2a2 fefa|c2cB c2cB|A2a2 fefa|B2BA B2cB|',
          'A2a2 fefa|c2cB c2ce|f3e fefg|afec BABc:|',
          '|:A2cA eAcA|c2cB c2cB|A2cA eAcA|B2BA B2cB|',
          'A2cA eAcA|c2cB c2ce|f3e fefg|afec BABc:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990010,
    name: 'The Merry Blacksmith',
    aliases: ['Paddy on the Railroad'],
    type: 'reel',
    meter: '4/4',
    popularity: 3600,
    settings: [
      {
        archiveSettingId: 9900101,
        key: 'Dmajor',
        abc: [
          '|:d2dA BAFA|ABdA BAFA|ABde f2ed|Beed egfe|',
          'd2dA BAFA|ABdA BAFA|ABde fdec|dBAF D4:|',
          '|:a2ag f2fe|d2dA BAFA|ABde f2ed|Beed egfg|',
          'abag fgfe|dcdA BAFA|ABde fdec|dBAF D4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990011,
    name: 'The Star of Munster',
    aliases: [],
    type: 'reel',
    meter: '4/4',
    popularity: 3400,
    settings: [
      {
        archiveSettingId: 9900111,
        key: 'Adorian',
        abc: [
          '|:c2Ac B2GB|AGEF GEDG|EAAB cBcd|eaaf gfed|',
          'c2Ac B2GB|AGEF GEDG|EAAB cded|cABG A4:|',
          '|:eaab ageg|agbg agef|gfga gfef|gfaf gfdf|',
          'eaab ageg|agbg agef|g2ge a2ga|bgaf gfed:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990012,
    name: 'The Drunken Landlady',
    aliases: [],
    type: 'reel',
    meter: '4/4',
    popularity: 2900,
    settings: [
      {
        archiveSettingId: 9900121,
        key: 'Edorian',
        abc: [
          '|:BE~E2 BAFA|BE~E2 BAFA|ABAF DEFD|FA~A2 BAFA|',
          'BE~E2 BAFA|BE~E2 BAFA|A2Bc dfec|dBAF E4:|',
          '|:Beed e2de|f2df efdB|ABAF DEFD|FA~A2 BAFA|',
          'Beed e2de|f2df efdB|A2Bc dfec|dBAF E4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990013,
    name: "The Mason's Apron",
    aliases: ['The Mason Laddie'],
    type: 'reel',
    meter: '4/4',
    popularity: 3000,
    settings: [
      {
        archiveSettingId: 9900131,
        key: 'Amajor',
        abc: [
          '|:ed|c2A2 ABAF|EFAB cABc|d2B2 BcBA|Bcde fefa|',
          'c2A2 ABAF|EFAB cABc|dcde fefa|cABc A2:|',
          '|:ed|cAeA fAeA|cAeA fedc|dBfB aBfB|dBfB afed|',
          'cAeA fAeA|cAeA fedc|dcde fefa|cABc A2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990014,
    name: 'The Musical Priest',
    aliases: ['An Sagart Ceolmhar', 'The New Bridge of Erin'],
    type: 'reel',
    meter: '4/4',
    popularity: 3300,
    settings: [
      {
        archiveSettingId: 9900141,
        key: 'Bminor',
        abc: [
          '|:BA|FBBA B2Bd|cBAf ecBA|FBBA B2Bd|cBAc B2:|',
          '|:Bc|d2dc dfed|(3cBA eA fAeA|dcBc defb|afec B2:|',
          '|:Bc|dB~B2 bafb|afec ABce|dB~B2 bafb|afec B2Bc|',
          'dB~B2 bafb|afec ABce|dcBc defb|afec B2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990015,
    name: "Saint Anne's",
    aliases: ["St. Anne's", 'Reel de Sainte-Anne'],
    type: 'reel',
    meter: '4/4',
    popularity: 3500,
    settings: [
      {
        archiveSettingId: 9900151,
        key: 'Dmajor',
        abc: [
          '|:fedf edcB|A2FA DAFA|B2GB EBGB|A2FA DAFA|',
          'fedf edcB|A2FA DAFA|BGBd cAce|1 d2dc d2de:|2 d2dc d2ag||',
          '|:fdfa fdfa|aggf g2gf|edcB Aceg|baa^g a2a=g|',
          'fdfa fdfa|aggf g2gf|edcB Aceg|1 fddc d2ag:|2 fddc d4|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990016,
    name: 'The Cup of Tea',
    aliases: ['An Cupán Tae', 'The Unfortunate Cup of Tea'],
    type: 'reel',
    meter: '4/4',
    popularity: 2800,
    settings: [
      {
        archiveSettingId: 9900161,
        key: 'Edorian',
        abc: [
          '|:BAGF GEEF|GEBE GEEA|BAGF GEEG|FDAD FDDA|',
          'BAGF GEEF|GEBE GEEA|B2BA GABc|dBAG FDD2:|',
          '|:d2eg fdec|d2eg fBB2|d2eg fdec|dBAG FDD2|',
          'd2eg fdec|dfaf g2fg|afge fdec|dBAG FDD2:|',
          '|:FAdA FABA|FAdA FEE2|FAdA FABc|dBAG FDD2|',
          'FAdA FABA|FAde feeg|fdec dBAF|GBAG FDD2:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990017,
    name: 'The Concertina Reel',
    aliases: [],
    type: 'reel',
    meter: '4/4',
    popularity: 2400,
    settings: [
      {
        archiveSettingId: 9900171,
        key: 'Dmajor',
        abc: [
          '|:A2FA BAFA|A2FA BAFA|B2cA B2cA|B2cA BAFA|',
          'A2FA BAFA|A2FA BAFA|FABc d2dB|AFEF D4:|',
          '|:Ad~d2 Ad~d2|AddB BAFA|B2cA B2cA|B2cA BAFA|',
          'Ad~d2 Ad~d2|AddB BAFA|FABc d2dB|AFEF D4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990018,
    name: 'The Teetotaller',
    aliases: ['The Temperance Reel', "The Teetotaler's"],
    type: 'reel',
    meter: '4/4',
    popularity: 2600,
    settings: [
      {
        archiveSettingId: 9900181,
        key: 'Gmajor',
        abc: [
          '|:G2GF GABc|dBge dBAc|BEED EFGA|BGAF GFED|',
          'G2GF GABc|dBge dBAc|BEED EFGA|BGAF G4:|',
          '|:Beed e2ef|geaf gfed|Bdde d2de|fdaf gfed|',
          'Beed e2ef|geaf gfed|BEED EFGA|BGAF G4:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990019,
    name: 'Toss the Feathers',
    aliases: ['Scaip na Cleití'],
    type: 'reel',
    meter: '4/4',
    popularity: 3200,
    settings: [
      {
        archiveSettingId: 9900191,
        key: 'Dmixolydian',
        abc: [
          '|:D2FD ADFD|ABcA GECE|D2FD ADFA|dfed cAGE|',
          'D2FD ADFD|ABcA GE~E2|cABG A2AB|cded cAGE:|',
          '|:Ad~d2 Ad~d2|Ad^cd edcd|eaag ed^cd|eaag ed^cd|',
          'efge afge|dfed cAAB|cABG A2AB|cded cAGE:|',
        ].join('\n'),
      },
    ],
  },
];
