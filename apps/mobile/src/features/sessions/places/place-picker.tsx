import { PLACE_QUERY_MAX_LENGTH } from '@tune-tracker/core/api/places.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/search-field.tsx';
import { SCREEN_MARGIN, SPACING } from '../../../theme/tokens.ts';
import { PlaceResults, type PlaceResultsProps } from './place-results.tsx';

interface PlacePickerProps extends PlaceResultsProps {
  label: string;
  autoFocus?: boolean;
  onQueryChange: (query: string) => void;
  /** Displayed in place of the results while `query` is blank. */
  children: ReactNode;
}

/** A search field above its results. */
export function PlacePicker({
  label,
  autoFocus,
  onQueryChange,
  children,
  ...resultsProps
}: PlacePickerProps): ReactElement {
  const query = resultsProps.query.trim();
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={label}
          value={resultsProps.query}
          onChangeText={onQueryChange}
          maxLength={PLACE_QUERY_MAX_LENGTH}
          autoCapitalize="words"
          autoFocus={autoFocus}
        />
      </View>
      {query === '' ? children : <PlaceResults {...resultsProps} query={query} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
