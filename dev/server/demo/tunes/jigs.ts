import type { DemoTune } from './demo-tune.ts';

export const JIGS: DemoTune[] = [
  {
    archiveTuneId: 990020,
    name: 'The Kesh',
    aliases: ['The Kincora', 'The Castle'],
    type: 'jig',
    meter: '6/8',
    popularity: 6600,
    settings: [
      {
        archiveSettingId: 9900201,
        key: 'Gmajor',
        abc: [
          '|:G3 GAB|A3 ABd|edd gdd|edB dBA|',
          'GAG GAB|ABA ABd|edd gdB|AGF G3:|',
          '|:BAB dBd|ege dBA|BAB dBG|ABA AGA|',
          'BAB dBd|ege dBd|gfg aga|bgf g3:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900202,
        key: 'Gmajor',
        abc: [
          'D|:"G"~G3 GAB|"D"~A3 ABd|"C"edd "G"gdd|"C"edB "D"dBA|',
          '"G"~G3 GAB|"D"~A3 ABd|"C"edd "G"gdB|1 "D"AGF "G"G2D:|2 "D"AGF "G"G2A||',
          '|:"G"~B3 dBd|"C"ege "G"dBG|~B3 dBG|"D"ABA AGA|',
          '"G"BAB dBd|"C"ege "G"dBd|~g3 "D"aga|1 "G"bgf g2A:|2 "G"bgf g2|]',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900203,
        key: 'Gmajor',
        abc: [
          '|:GFG GAB|AGA ABd|e/f/gd gdd|edB dBA|',
          'G2D GAB|A2E ABd|edd gdB|AGF G2A:|',
          '|:B2B d2d|ege dBA|B2B dBG|~A3 AGA|',
          'B/c/dB dBd|ege dBd|g2g a2a|bgf g3:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900204,
        key: 'Amajor',
        abc: [
          '|:~A3 ABc|~B3 Bce|fee aee|fec ecB|',
          '~A3 ABc|~B3 Bce|fee aec|BAG A3:|',
          '|:cBc ece|faf ecB|cBc ecA|BcB BAB|',
          "cBc ece|faf ece|aga bab|c'ag a3:|",
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990021,
    name: "Morrison's",
    aliases: ['The Stick Across the Hob', 'Port Uí Mhuirgheasa'],
    type: 'jig',
    meter: '6/8',
    popularity: 5800,
    settings: [
      {
        archiveSettingId: 9900211,
        key: 'Edorian',
        abc: [
          '|:E3 B3|EBE AFD|EDE B3|dcB AFD|',
          'E3 B3|EBE AFD|G3 FGA|dAG FED:|',
          'Bee fee|aee fee|Bee fee|a2g fed|',
          'Bee fee|aee fee|gfe d2A|BAG FGA|',
          'Bee fee|aee fee|Bee fee|faf def|',
          'g3 gfe|def g2d|edc d2A|BAG FED|]',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900212,
        key: 'Edorian',
        abc: [
          '|:~E3 BEB|~E3 AFD|~E3 BAB|dcB AFD|',
          '~E3 BEB|~E3 AFD|~G3 FGA|BAG FED:|',
          '|:Bee fee|aee fed|Bee fee|fag fed|',
          'Bee fee|aee fef|gfe d2A|BAG FED:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990022,
    name: 'Out on the Ocean',
    aliases: ['The Portroe'],
    type: 'jig',
    meter: '6/8',
    popularity: 4700,
    settings: [
      {
        archiveSettingId: 9900221,
        key: 'Gmajor',
        abc: [
          '|:GE|D2B BAG|BdB A2B|GED G2A|B2B AGE|',
          'D2B BAG|BdB A2B|GED G2A|BGF G:|',
          '|:Bd|e2e edB|ege edB|d2B def|gfe dBA|',
          'G2A B2d|ege d2B|AGE G2A|BGF G:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900222,
        key: 'Amajor',
        abc: [
          '|:E2c cBA|cec B2c|AFE A2B|~c3 BAF|',
          'E2c cBA|cec B2c|AFE A2B|cAG A3:|',
          '|:~f3 fec|faf fec|e2c efg|agf ecB|',
          'A2B c2e|faf e2c|BAF A2B|cAG A3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990023,
    name: 'Banish Misfortune',
    aliases: ['The Humours of Mullinafauna', 'Nancy Hynes'],
    type: 'jig',
    meter: '6/8',
    popularity: 4900,
    settings: [
      {
        archiveSettingId: 9900231,
        key: 'Dmixolydian',
        abc: [
          '|:fed cAG|A2d cAG|F2D DED|FEF GFG|',
          'AGA cAG|AGA cde|fed cAG|Ad^c d3:|',
          '|:f2d d^cd|f2g agf|e2c cBc|e2f gfe|',
          'f2g agf|e2f gfe|fed cAG|Ad^c d3:|',
          '|:f2g e2f|d2e c2d|ABA GAG|F2F GED|',
          'c3 cAG|AGA cde|fed cAG|Ad^c d3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990024,
    name: 'The Swallowtail',
    aliases: ["The Swallow's Tail", 'The Dancing Master'],
    type: 'jig',
    meter: '6/8',
    popularity: 4400,
    settings: [
      {
        archiveSettingId: 9900241,
        key: 'Edorian',
        abc: [
          '|:GEE BEE|GEG BAG|FDD ADD|dcd AGF|',
          'GEE BEE|GEG B2c|dcd AGF|GEE E3:|',
          '|:Bcd e2f|e2f edB|Bcd e2f|edB d3|',
          'Bcd e2f|e2f edB|dcd AGF|GEE E3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990025,
    name: "The Connaughtman's Rambles",
    aliases: ["The Connachtman's Rambles"],
    type: 'jig',
    meter: '6/8',
    popularity: 4200,
    settings: [
      {
        archiveSettingId: 9900251,
        key: 'Dmajor',
        abc: [
          '|:FAA dAA|BAB dAG|FAA dfe|dBB BAG|',
          'FAA dAA|BAB def|gfe dfe|1 dBB BAG:|2 dBB B3||',
          '|:fbb faf|fed ede|fbb faf|fed e3|',
          'fbb faf|fed def|gfe dfe|1 dBB B3:|2 dBB BAG|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990026,
    name: 'The Blarney Pilgrim',
    aliases: [],
    type: 'jig',
    meter: '6/8',
    popularity: 4100,
    settings: [
      {
        archiveSettingId: 9900261,
        key: 'Dmixolydian',
        abc: [
          '|:DED DEG|A2G ABc|BAG AGE|GEA GED|',
          'DED DEG|A2G ABc|BAG AGE|GED D3:|',
          '|:ded dBG|AGA BGE|ded dBG|AGA GAB|',
          'g2e dBG|AGA BGE|B2G AGE|GAG G3:|',
          '|:A2D B2D|A2D ABc|BAG AGE|GEA GED|',
          'ADD BDD|ADD ABc|BAG AGE|GED D3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990027,
    name: 'The Lilting Banshee',
    aliases: ['The Miller of Glanmire', 'Paddy in London'],
    type: 'jig',
    meter: '6/8',
    popularity: 3900,
    settings: [
      {
        archiveSettingId: 9900271,
        key: 'Adorian',
        abc: [
          '|:EAA EAA|BAB G2A|Bee edB|dBA GED|',
          'EAA EAA|BAB G2A|Bee edB|dBG A3:|',
          '|:eaa age|dBA G2A|Bee edB|def gfg|',
          'eaa age|dBA G2A|Bee edB|dBG A3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990028,
    name: 'The Irish Washerwoman',
    aliases: ['Corporal Casey'],
    type: 'jig',
    meter: '6/8',
    popularity: 2500,
    settings: [
      {
        archiveSettingId: 9900281,
        key: 'Gmajor',
        abc: [
          '|:dc|BGG DGG|BGB dcB|cAA EAA|cAc edc|',
          'BGG DGG|BGB dcB|cBc Adc|BGG G:|',
          '|:ga|bgg dgg|bgb bag|aff dff|fdf agf|',
          'egg dgg|cgg Bgg|cBc Adc|BGG G:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990029,
    name: 'Tripping Up the Stairs',
    aliases: ['Tripping Upstairs', "Sackow's"],
    type: 'jig',
    meter: '6/8',
    popularity: 3700,
    settings: [
      {
        archiveSettingId: 9900291,
        key: 'Dmajor',
        abc: [
          '|:FAA GBB|FAd fed|cBc ABc|dfe dAG|',
          'FAA GBB|FAd fed|cBc ABc|dfe d3:|',
          '|:dBB fBB|fgf fed|cAA eAA|efe edc|',
          'dBB fBB|fgf fed|cBc ABc|dfe d3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990030,
    name: 'The Cliffs of Moher',
    aliases: [],
    type: 'jig',
    meter: '6/8',
    popularity: 3000,
    settings: [
      {
        archiveSettingId: 9900301,
        key: 'Adorian',
        abc: [
          '|:a3 bag|eaf ged|c2A BAG|EFG ABd|',
          'eaa bag|eaf ged|c2A BAG|EFG A3:|',
          'efe dBA|efe dBA|GAB dBA|GAB dBd|',
          'efe dBA|efe dBA|GAB dBG|EFG A3|',
          'efe dBA|efe dBA|GAB dBA|GAB dBd|',
          'efe ded|cec BeB|GAB dBG|EFG A3|]',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990031,
    name: 'The Frost Is All Over',
    aliases: ['Kitty Lie Over', 'The Praties Are Dug'],
    type: 'jig',
    meter: '6/8',
    popularity: 1900,
    settings: [
      {
        archiveSettingId: 9900311,
        key: 'Dmajor',
        abc: [
          '|:def edB|AFD E2D|FAA AFA|Bee edB|',
          'def edB|AFD E2D|FAA AFA|Bdc d3:|',
          '|:f2a afd|g2b bag|f2a afd|gfg e2g|',
          'f2a afd|g2b bag|fga efg|fdc d3:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990032,
    name: 'Haste to the Wedding',
    aliases: ['Rural Felicity'],
    type: 'jig',
    meter: '6/8',
    popularity: 2300,
    settings: [
      {
        archiveSettingId: 9900321,
        key: 'Dmajor',
        abc: [
          '|:A|AFA Agf|ede fdB|AFA AdF|EFE E2A|',
          'AFA Agf|ede fdB|AFA faf|ddd d2:|',
          '|:a|afa afa|bgb bgb|afa agf|ece efg|',
          'a3 f3|ede fdB|AFA faf|ddd d2:|',
        ].join('\n'),
      },
    ],
  },
];
