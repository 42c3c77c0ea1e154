import type { MapAdapter } from '@tune-tracker/mobile/adapters/map/map-adapter.ts';
import type { SimulatedDevice } from '../simulated-device.ts';

export function createSimulatedMap(
  device: SimulatedDevice,
  WorkingMapView: MapAdapter['MapView'],
): MapAdapter {
  return {
    MapView(props) {
      if (device.hasMapFailure) throw new Error('Simulated render error: hasMapFailure=true');
      return <WorkingMapView {...props} />;
    },
  };
}
