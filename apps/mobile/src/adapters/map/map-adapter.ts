import type { Position } from '@tune-tracker/core/geography/position.ts';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapPin {
  id: string;
  coordinates: Position;
  /** Short text on the pin, such as "Thu 21:30". */
  label: string;
  accessibilityLabel: string;
  /** The number of sessions at this position; a badge shows it when it is above 1. */
  count?: number;
  isSelected?: boolean;
  /** Uses the highlight colours, for a session that is on now. */
  isHighlighted?: boolean;
}

export interface DraggableMapPin {
  coordinates: Position;
  accessibilityLabel: string;
  onDragEnd: (coordinates: Position) => void;
}

export interface MapViewProps {
  /** The camera fits this circle on mount and whenever `center` or `radiusKm` changes in value. */
  center: Position;
  radiusKm: number;
  accessibilityLabel: string;
  /** Most important first: where labels would overlap, a later pin is a dot until zoomed in. */
  pins?: readonly MapPin[];
  draggablePin?: DraggableMapPin;
  /** Draws the "you are here" dot. */
  userCoordinates?: Position;
  /** Height in points of any overlay at the bottom edge; the map's legal notice moves above it. */
  bottomInset?: number;
  onPinPress?: (pinId: string) => void;
  /** Not called for a press on a pin. */
  onMapPress?: (coordinates: Position) => void;
  style?: StyleProp<ViewStyle>;
}

export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
}
