import type { Entry, TuneSet } from '@tune-tracker/core/api/nights.ts';
import {
  getCurrentSet,
  listDisplayedSets,
  listEntries,
  listPlayedSets,
} from '@tune-tracker/core/live-log/ordering.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/text-button.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { useAppNavigation } from '../../../navigation/use-app-navigation.ts';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens.ts';
import { formatPlayedTime, formatSetTitle } from '../night-text.ts';
import type { NightView } from '../queue/night-view.ts';
import type { NightPermissions } from '../use-night-permissions.ts';
import { EmptyNight } from './empty-night.tsx';
import { EntryRow } from './entry-row.tsx';
import type { NightSheet } from './night-sheet.ts';
import { SetCard } from './set-card.tsx';

interface SetListProps {
  view: NightView;
  permissions: NightPermissions;
  /** Must keep its identity, so that unchanged rows do not render again. */
  onOpenSheet: (sheet: NightSheet) => void;
}

export function SetList({ view, permissions, onOpenSheet }: SetListProps): ReactNode {
  const { night, unsyncedItemByEntryId } = view;
  const { userId, isOpen, canEdit, canName } = permissions;
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const { formatMessage } = localization;
  const [initialEntryIds] = useState(() => new Set(listEntries(night).map(({ id }) => id)));
  const openEntry = useCallback(
    ({ id }: Entry) => onOpenSheet({ type: 'entry', entryId: id }),
    [onOpenSheet],
  );
  const nameEntry = useCallback(
    ({ id }: Entry) => onOpenSheet({ type: 'replaceTune', entryId: id }),
    [onOpenSheet],
  );

  function renderEntry(entry: Entry): ReactElement {
    const unsyncedItem = unsyncedItemByEntryId.get(entry.id);
    const isOwn = entry.loggedBy?.id === userId;
    const isNameable = isOwn && canName && entry.tune === null && unsyncedItem?.status !== 'failed';
    return (
      <EntryRow
        key={entry.id}
        entry={entry}
        unsyncedItem={unsyncedItem}
        isNameable={isNameable}
        isNew={!isOwn && !initialEntryIds.has(entry.id)}
        onPress={isNameable ? nameEntry : openEntry}
        onLongPress={openEntry}
      />
    );
  }

  function renderSet(set: TuneSet, index: number): ReactElement {
    const isCurrent = isOpen && set === getCurrentSet(night);
    const controls = {
      onPressTitle: () => onOpenSheet({ type: 'set', setId: set.id }),
      listenLabel: formatMessage('liveLog.listenForSet', { number: index + 1 }),
      onListen: () => navigation.navigate('ListenToLog', { nightId: night.id, setId: set.id }),
    };
    return (
      <SetCard
        key={set.id}
        title={formatSetTitle(localization, set, index + 1)}
        time={isCurrent ? formatMessage('liveLog.now') : formatPlayedTime(night, set.createdAt)}
        isCurrent={isCurrent}
        controls={canEdit ? controls : undefined}
      >
        {set.entries.map(renderEntry)}
        {set.entries.length === 0 && (
          <TextButton
            icon={Plus}
            label={formatMessage('liveLog.emptySet')}
            style={styles.emptySet}
            onPress={() => onOpenSheet({ type: 'addTune' })}
          />
        )}
      </SetCard>
    );
  }

  const sets = canEdit ? listDisplayedSets(night) : listPlayedSets(night);
  return sets.length === 0 ? <EmptyNight permissions={permissions} /> : sets.map(renderSet);
}

const styles = StyleSheet.create({
  emptySet: { minHeight: TOUCH_TARGET.large, paddingHorizontal: SPACING.lg },
});
