import { useMapColors } from '@tune-tracker/mobile/adapters/map/map-colors.ts';
import type { ReactElement } from 'react';

const SEA =
  'M0 0H150C142 18 120 22 124 42S96 62 84 78 92 112 66 124 30 140 40 168 18 200 26 226 8 262 16 296 4 340 14 372 2 420 20 448 12 492 38 512 84 516 78 544 40 566 62 592 112 600 118 640H0Z';
const LAKES =
  'M296 118c10-16 30-20 38-8s-6 20-2 32-14 24-26 16 0-16-8-24-6-10-2-16ZM262 498c14-10 26 0 40-6s28 6 18 18-26 4-38 12-32-12-20-24Z';
const RIVERS =
  'M300 128C270 140 262 108 228 114S180 92 150 100 110 84 84 84M266 510C236 520 226 548 190 540S130 556 76 542';
const ISLANDS = 'M28 44c10-10 34-12 42-4s-12 12-20 18-30-4-22-14ZM18 92c6-8 20-6 20 2s-24 12-20-2Z';
const PARKS = [
  'M190 160c22-24 64-14 78 8s38 22 28 48-44 14-62 26-48-4-44-28-16-34 0-54Z',
  'M58 380c18-18 46-6 60 6s34 26 18 46-38 2-56 6-38-38-22-58Z',
  'M322 330c20-22 58-26 78-14v112c-22 6-30-18-54-22s-44-52-24-76Z',
  'M186 584c24-14 52-2 74 0s36 30 24 56H176c-10-20-8-44 10-56Z',
  'M236 0h110c4 24-16 48-42 44s-30 20-52 10-22-34-16-54Z',
].join('');
const MAIN_ROADS = [
  'M196 0C186 60 150 110 152 180S196 270 200 320 172 420 186 480 150 590 146 640',
  'M34 262C90 270 140 312 200 320S300 290 340 262 380 236 400 232',
  'M200 320C240 360 280 410 330 450S380 520 400 540',
].join('');
const MINOR_ROADS = [
  'M152 180C120 176 96 160 66 166S48 230 34 262 40 350 40 400 60 480 110 490 160 476 186 480',
  'M172 86C220 70 270 84 310 74S370 90 400 84M356 82C366 140 330 200 340 262',
  'M186 480C230 470 270 462 304 428M362 488C350 540 320 570 326 640',
  'M112 288C116 250 130 220 154 204M112 288C106 330 140 360 188 392M276 302C290 330 290 370 274 398',
].join('');

/** Invented terrain, the same at every position, because the preview has no map tiles. */
export function DrawnTerrain(): ReactElement {
  const { land, park, water, road } = useMapColors();
  return (
    <svg
      aria-hidden
      viewBox="0 0 400 640"
      preserveAspectRatio="xMidYMid slice"
      fill="none"
      strokeLinecap="round"
      style={{ position: 'absolute', width: '100%', height: '100%', background: land }}
    >
      <path d={PARKS} fill={park} />
      <path d={SEA + LAKES} fill={water} />
      <path d={ISLANDS} fill={land} />
      <path d={RIVERS} stroke={water} strokeWidth={2.5} />
      <path d={MINOR_ROADS} stroke={road} strokeWidth={2} />
      <path d={MAIN_ROADS} stroke={road} strokeWidth={4.5} />
    </svg>
  );
}
