import type { MapViewProps } from '@tune-tracker/mobile/adapters/map/map-adapter.ts';
import type { TimePickerProps } from '@tune-tracker/mobile/adapters/time-picker/time-picker-adapter.ts';
import { Pressable, Text, TextInput, View } from 'react-native';

/**
 * Pins are buttons. The element with testID "map" carries the remaining props, so a test can call
 * `fireEvent(map, 'mapPress', coordinates)`; "draggable-pin" takes 'dragEnd' in the same way.
 */
export function FakeMapView({ pins = [], draggablePin, onPinPress, ...mapProps }: MapViewProps) {
  return (
    <View testID="map" {...mapProps}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          aria-selected={pin.isSelected}
          onPress={() => onPinPress?.(pin.id)}
        >
          <Text>{pin.label}</Text>
          {(pin.count ?? 1) > 1 && <Text>{pin.count}</Text>}
        </Pressable>
      ))}
      {draggablePin && <View testID="draggable-pin" {...draggablePin} />}
    </View>
  );
}

/** `fireEvent.changeText(picker, '21:30')` picks a time. */
export function FakeTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
