import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/chip.tsx';
import { OptionSheet } from '../../../components/sheet/option-sheet.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { getPlaceName } from '../places/place-name.ts';
import { RADIUS_OPTIONS_KM, type SearchArea } from '../places/use-search-area.ts';
import { formatDistance } from '../session-labels.ts';
import { TownSheet } from './town-sheet.tsx';

/** The chips that choose the centre and the radius of the search. */
export function SearchAreaChips({ area }: { area: SearchArea }): ReactElement {
  const { formatMessage, language } = useLocalization();
  const [openSheet, setOpenSheet] = useState<'town' | 'radius' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const distance = formatDistance(formatMessage, area.radiusKm);
  const centerLabel = area.town
    ? formatMessage('sessions.nearTown', { town: getPlaceName(area.town, language) })
    : formatMessage('sessions.nearYou');

  return (
    <>
      <Chip
        icon={area.town ? MapPin : Navigation}
        label={centerLabel}
        onPress={() => setOpenSheet('town')}
      />
      <Chip
        label={distance}
        accessibilityLabel={formatMessage('sessions.radiusValue', { distance })}
        hasMenu
        onPress={() => setOpenSheet('radius')}
      />
      {openSheet === 'town' && <TownSheet area={area} onClose={closeSheet} />}
      {openSheet === 'radius' && (
        <OptionSheet
          title={formatMessage('sessions.radius')}
          options={RADIUS_OPTIONS_KM.map((value) => ({
            value,
            label: formatDistance(formatMessage, value),
          }))}
          value={area.radiusKm}
          onChange={(radiusKm) => area.updateSettings({ radiusKm })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
