import type { RepertoireTune } from '@tune-tracker/core/api/insights.ts';
import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/badge.tsx';
import { DividedList } from '../../../components/divided-list.tsx';
import { EmptyState } from '../../../components/empty-state.tsx';
import { NameRow } from '../../../components/name-row.tsx';
import { Text } from '../../../components/text.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { EmptyStaff } from '../../notation/empty-staff.tsx';
import { OpeningBars } from '../../tunes/opening-bars.tsx';
import { useUserTunes } from '../../user-tunes/user-tunes-provider.tsx';
import { LoggedMark } from './logged-mark.tsx';
import type { PickerTarget } from './picker-target.ts';
import { buildSuggestions } from './suggestions.ts';

interface SectionProps<Tune> {
  title: string;
  tunes: Tune[];
  target: PickerTarget;
  hasOpeningBars?: boolean;
  renderTrailing?: (tune: Tune) => ReactNode;
}

function Section<Tune extends TuneSummary>({
  title,
  tunes,
  target,
  hasOpeningBars = false,
  renderTrailing,
}: SectionProps<Tune>): ReactElement | null {
  const { formatTypeAndKey } = useLocalization();
  if (tunes.length === 0) return null;
  return (
    <View>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </Text>
      <DividedList>
        {tunes.map((tune, index) => (
          <NameRow
            key={tune.id}
            name={tune.name}
            caption={formatTypeAndKey(tune)}
            trailing={
              <LoggedMark tuneId={tune.id} target={target} fallback={renderTrailing?.(tune)} />
            }
            onPress={() => target.onChoose({ tune })}
          >
            {hasOpeningBars && index === 0 && <OpeningBars tuneId={tune.id} />}
          </NameRow>
        ))}
      </DividedList>
    </View>
  );
}

interface SuggestionListProps {
  repertoire: RepertoireTune[];
  target: PickerTarget;
}

export function SuggestionList({ repertoire, target }: SuggestionListProps): ReactElement {
  const { formatMessage, formatTimeSince } = useLocalization();
  const { userTuneById } = useUserTunes();
  // Computed once, so that another player's entry does not reorder the rows during a press.
  const [{ usuallyNext, recent, ownTunes }] = useState(() =>
    buildSuggestions(repertoire, [...userTuneById.values()], target),
  );

  if (repertoire.length === 0 && ownTunes.length === 0) {
    return (
      <EmptyState
        illustration={<EmptyStaff />}
        title={formatMessage('liveLog.picker.emptyTitle')}
        message={formatMessage('liveLog.picker.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Section
        title={formatMessage('liveLog.picker.usuallyNext')}
        tunes={usuallyNext}
        target={target}
        hasOpeningBars
        renderTrailing={({ playCount }) => (
          <Badge label={formatMessage('common.timeCount', { count: playCount })} />
        )}
      />
      <Section
        title={formatMessage('liveLog.picker.recent')}
        tunes={recent}
        target={target}
        renderTrailing={({ lastPlayedDate }) => (
          <Text variant="caption" color="textSecondary" align="right" style={styles.lastPlayed}>
            {formatTimeSince(lastPlayedDate, target.night.date)}
          </Text>
        )}
      />
      <Section title={formatMessage('liveLog.picker.ownTunes')} tunes={ownTunes} target={target} />
    </>
  );
}

const styles = StyleSheet.create({ lastPlayed: { maxWidth: '35%' } });
