import type { Position } from '@tune-tracker/core/geography/position.ts';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import MapView, {
  Marker,
  type LatLng,
  type MapPressEvent,
  type MapStyleElement,
} from 'react-native-maps';
import { useTheme } from '../../theme/theme-context.tsx';
import { ANIMATION_DURATION_MS } from '../../theme/tokens.ts';
import type { DraggableMapPin, MapViewProps } from './map-adapter.ts';
import { useMapColors, type MapColors } from './map-colors.ts';
import {
  DotPin,
  LabelPin,
  PIN_HEIGHT,
  UserDot,
  VENUE_PIN_HEIGHT,
  VenuePin,
} from './map-markers.tsx';
import { getMapRegion } from './map-region.ts';
import { layOutPins, type PinLayout } from './pin-layout.ts';

function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

/** For Android. Apple Maps has no custom styles and follows `userInterfaceStyle`. */
function buildGoogleMapStyle(mapColors: MapColors, labelColor: string): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: labelColor }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
  ];
}

/** Android draws a marker to a bitmap and redraws it only after a layout change. */
function getMarkerKey({ pin, hasLabel }: PinLayout, isDark: boolean): string {
  return JSON.stringify([pin, hasLabel, isDark]);
}

function PinMarker({ pin, hasLabel, onPress }: PinLayout & { onPress: () => void }): ReactElement {
  return (
    <Marker
      coordinate={convertToLatLng(pin.coordinates)}
      anchor={{ x: 0.5, y: hasLabel ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: hasLabel ? -PIN_HEIGHT / 2 : 0 }}
      zIndex={hasLabel ? 2 : 1}
      accessible
      accessibilityRole="button"
      accessibilityLabel={pin.accessibilityLabel}
      accessibilityState={{ selected: pin.isSelected }}
      stopPropagation
      onPress={onPress}
    >
      {hasLabel ? <LabelPin pin={pin} /> : <DotPin pin={pin} />}
    </Marker>
  );
}

function DraggableMarker({ pin }: { pin: DraggableMapPin }): ReactElement {
  return (
    <Marker
      coordinate={convertToLatLng(pin.coordinates)}
      centerOffset={{ x: 0, y: -VENUE_PIN_HEIGHT / 2 }}
      accessible
      accessibilityLabel={pin.accessibilityLabel}
      stopPropagation
      draggable
      onDragEnd={({ nativeEvent }) => pin.onDragEnd(convertToPosition(nativeEvent.coordinate))}
    >
      <VenuePin />
    </Marker>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const {
    center: { lat, lng },
    radiusKm,
    pins = [],
    draggablePin,
    userCoordinates,
    bottomInset = 0,
  } = props;
  const { colors, isDark, isMotionReduced } = useTheme();
  const mapColors = useMapColors();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const region = useMemo(() => getMapRegion({ lat, lng }, radiusKm), [lat, lng, radiusKm]);
  const [visibleRegion, setVisibleRegion] = useState(region);
  const pinLayouts = layOutPins(pins, useWindowDimensions().width / visibleRegion.longitudeDelta);

  useEffect(() => {
    // Android drops a camera move that comes before onMapReady.
    if (!isMapReady) return;
    mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : ANIMATION_DURATION_MS);
  }, [isMapReady, region, isMotionReduced]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    props.onMapPress?.(convertToPosition(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={props.style}
      accessibilityLabel={props.accessibilityLabel}
      initialRegion={region}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      customMapStyle={buildGoogleMapStyle(mapColors, colors.textSecondary)}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={(newRegion) => setVisibleRegion(newRegion)}
      onPress={handlePress}
    >
      {userCoordinates && (
        <Marker coordinate={convertToLatLng(userCoordinates)} anchor={{ x: 0.5, y: 0.5 }}>
          <UserDot />
        </Marker>
      )}
      {pinLayouts.map((layout) => (
        <PinMarker
          key={getMarkerKey(layout, isDark)}
          {...layout}
          onPress={() => props.onPinPress?.(layout.pin.id)}
        />
      ))}
      {draggablePin && <DraggableMarker pin={draggablePin} />}
    </MapView>
  );
}
