import type { MapPin } from './map-adapter.ts';
import { PIN_HEIGHT } from './map-markers.tsx';

/** Estimates in points, because a marker cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.5;
const LABEL_PADDING = 20;
const COUNT_WIDTH = 18;

export interface PinLayout {
  pin: MapPin;
  /** False when the label would cover a more important one. The pin is then a dot. */
  hasLabel: boolean;
}

function estimateLabelWidth({ label, count = 1 }: MapPin): number {
  return label.length * CHARACTER_WIDTH + LABEL_PADDING + (count > 1 ? COUNT_WIDTH : 0);
}

function areLabelsOverlapping(first: MapPin, second: MapPin, pointsPerDegree: number): boolean {
  const { lat, lng } = first.coordinates;
  const mercatorScale = 1 / Math.cos((lat * Math.PI) / 180);
  const distanceX = Math.abs(lng - second.coordinates.lng) * pointsPerDegree;
  const distanceY = Math.abs(lat - second.coordinates.lat) * pointsPerDegree * mercatorScale;
  return (
    distanceY < PIN_HEIGHT &&
    distanceX < (estimateLabelWidth(first) + estimateLabelWidth(second)) / 2
  );
}

function getPriority({ isSelected, isHighlighted }: MapPin): number {
  if (isSelected) return 2;
  return isHighlighted ? 1 : 0;
}

/**
 * Gives labels to the selected pin, then highlighted pins, then the rest in the order of `pins`.
 * `pointsPerDegree` is the width on screen of one degree of longitude.
 */
export function layOutPins(pins: readonly MapPin[], pointsPerDegree: number): PinLayout[] {
  const labelledPins: MapPin[] = [];
  for (const pin of [...pins].sort((first, second) => getPriority(second) - getPriority(first))) {
    const isCovered = labelledPins.some((other) =>
      areLabelsOverlapping(pin, other, pointsPerDegree),
    );
    if (!isCovered) labelledPins.push(pin);
  }
  return pins.map((pin) => ({ pin, hasLabel: labelledPins.includes(pin) }));
}
