import type { DemoTune } from './demo-tune.ts';

export const SLIP_JIGS: DemoTune[] = [
  {
    archiveTuneId: 990033,
    name: 'The Butterfly',
    aliases: ['An Féileacán'],
    type: 'slip jig',
    meter: '9/8',
    popularity: 5900,
    settings: [
      {
        archiveSettingId: 9900331,
        key: 'Eminor',
        abc: [
          '|:B2E G2E F3|B2E G2E FED|B2E G2E F3|B2d d2B AFD:|',
          '|:B2d e2f g3|B2d g2e dBA|B2d e2f g2a|b2a g2e dBA:|',
          '|:B3 B2A G2A|B3 BAB dBA|B3 B2A G2A|B2d g2e dBA:|',
        ].join('\n'),
      },
      {
        archiveSettingId: 9900332,
        key: 'Edorian',
        abc: [
          '|:B2E G2E ~F3|B2E G2E FED|B2E G2E F2A|B2d d2B AFD:|',
          '|:B2c e2f ~g3|B2d g2e dBA|B2c e2f g2a|b2a g2e dBA:|',
          '|:~B3 B2A G2A|~B3 BAB dBA|~B3 B2A G2A|B2d g2e dBA:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990034,
    name: 'The Kid on the Mountain',
    aliases: [],
    type: 'slip jig',
    meter: '9/8',
    popularity: 3800,
    settings: [
      {
        archiveSettingId: 9900341,
        key: 'Eminor',
        abc: [
          '|:EDE FEF G2F|EFE BcA BGE|EDE FEF G2A|BAG FAG FED:|',
          '|:BGB AFA G2D|GAB dge dBA|BGB AFA G2A|BAG FAG FED:|',
          '|:gfg eBe e2f|gfg efg afd|gfg eBe g2a|bag fag fed:|',
          '|:eBB e2f g2f|eBB efg afd|eBB e2f g2a|bag fag fed:|',
          '|:edB dBA G2D|GAB dge dBd|edB dBA G2A|BAG FAG FED:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990035,
    name: 'Drops of Brandy',
    aliases: [],
    type: 'slip jig',
    meter: '9/8',
    popularity: 2100,
    settings: [
      {
        archiveSettingId: 9900351,
        key: 'Gmajor',
        abc: [
          '|:d2B BGB BGB|d2B BGB cBc|d2B BGB BGB|c2A ABA cBA:|',
          '|:GBd gdB gdB|GBd gdB cBA|GBd gdB gdB|c2A ABA cBA:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990036,
    name: 'The Rocky Road to Dublin',
    aliases: [],
    type: 'slip jig',
    meter: '9/8',
    popularity: 2200,
    settings: [
      {
        archiveSettingId: 9900361,
        key: 'Adorian',
        abc: [
          '|:efe d2B A2G|E2A A2A Bcd|efe d2B A2c|B2G G2A Bcd:|',
          '|:e2a a2f g3|e2a a2f g2d|e2a a2f g2e|d2B G2A Bcd:|',
        ].join('\n'),
      },
    ],
  },
  {
    archiveTuneId: 990037,
    name: "The Foxhunter's",
    aliases: ["The Fox Hunter's Jig", 'Nead na Lachan'],
    type: 'slip jig',
    meter: '9/8',
    popularity: 2300,
    settings: [
      {
        archiveSettingId: 9900371,
        key: 'Dmajor',
        abc: [
          '|:FDF F2D G2E|FDF F2D E2D|FDF F2D G2B|AFD DEF E2D:|',
          '|:B3 BAG FGA|B2E E2F G2B|ABc dcB ABc|d2D DEF E2D:|',
          '|:fdf f2d g2e|fdf f2d e2d|fdf f2d g2b|afd def e2d:|',
          '|:gfe dcB AGF|B2E E2F G2B|ABc dcB ABc|d2D DEF E2D:|',
        ].join('\n'),
      },
    ],
  },
];
