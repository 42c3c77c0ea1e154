import { useTheme } from '../../theme/theme-context.tsx';

const LIGHT_MAP_COLORS = { land: '#F0EADC', park: '#DCE7D0', water: '#BFD9DC', road: '#FFFFFF' };
const DARK_MAP_COLORS = { land: '#1F2824', park: '#1B3227', water: '#0C191D', road: '#37443E' };

export type MapColors = typeof LIGHT_MAP_COLORS;

export function useMapColors(): MapColors {
  return useTheme().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
