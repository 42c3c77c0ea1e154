import type { Position } from '@tune-tracker/core/geography/position.ts';
import type { MapViewProps } from '@tune-tracker/mobile/adapters/map/map-adapter.ts';
import {
  DotPin,
  LabelPin,
  UserDot,
  VenuePin,
} from '@tune-tracker/mobile/adapters/map/map-markers.tsx';
import { getMapRegion } from '@tune-tracker/mobile/adapters/map/map-region.ts';
import { layOutPins } from '@tune-tracker/mobile/adapters/map/pin-layout.ts';
import { useState, type CSSProperties, type MouseEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { DrawnTerrain } from './drawn-terrain.tsx';

/** The phone's pins at their true relative positions. The camera does not pan or zoom. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const { center, radiusKm, pins = [], draggablePin, userCoordinates } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { latitudeDelta, longitudeDelta } = getMapRegion(center, radiusKm);
  const regionSize = Math.min(width, height);

  function getMarkerStyle({ lat, lng }: Position, anchorY = '100%'): CSSProperties {
    return {
      position: 'absolute',
      left: width / 2 + ((lng - center.lng) / longitudeDelta) * regionSize,
      top: height / 2 - ((lat - center.lat) / latitudeDelta) * regionSize,
      width: 'max-content',
      translate: `-50% -${anchorY}`,
    };
  }

  function getPointerPosition({ currentTarget, clientX, clientY }: MouseEvent): Position {
    const { left, top } = currentTarget.getBoundingClientRect();
    return {
      lat: center.lat - ((clientY - top - height / 2) / regionSize) * latitudeDelta,
      lng: center.lng + ((clientX - left - width / 2) / regionSize) * longitudeDelta,
    };
  }

  return (
    <View
      aria-label={props.accessibilityLabel}
      style={props.style}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <div
        style={{ position: 'absolute', inset: 0, overflow: 'clip' }}
        onClick={(event) => props.onMapPress?.(getPointerPosition(event))}
        onDragOver={(event) => event.preventDefault()}
        onDrop={(event) => draggablePin?.onDragEnd(getPointerPosition(event))}
      >
        <DrawnTerrain />
        {userCoordinates && (
          <div style={getMarkerStyle(userCoordinates, '50%')}>
            <UserDot />
          </div>
        )}
        {layOutPins(pins, regionSize / longitudeDelta).map(({ pin, hasLabel }) => (
          <div
            key={pin.id}
            role="button"
            aria-label={pin.accessibilityLabel}
            style={{
              ...getMarkerStyle(pin.coordinates, hasLabel ? '100%' : '50%'),
              zIndex: hasLabel ? 2 : 1,
            }}
            onClick={(event) => {
              event.stopPropagation();
              props.onPinPress?.(pin.id);
            }}
          >
            {hasLabel ? <LabelPin pin={pin} /> : <DotPin pin={pin} />}
          </div>
        ))}
        {draggablePin && (
          <div
            draggable
            aria-label={draggablePin.accessibilityLabel}
            style={getMarkerStyle(draggablePin.coordinates)}
          >
            <VenuePin />
          </div>
        )}
      </div>
    </View>
  );
}
