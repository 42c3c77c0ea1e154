import { useQueryClient } from '@tanstack/react-query';
import type { Setting, Tune } from '@tune-tracker/core/api/tunes.ts';
import { useState, type ReactElement } from 'react';
import { StackHeader } from '../../../components/screen-headers.tsx';
import { ScrollContent } from '../../../components/scroll-content.tsx';
import { useRefreshControl } from '../../../components/use-refresh-control.tsx';
import { TYPOGRAPHY } from '../../../theme/tokens.ts';
import { invalidatePlayStatistics } from '../../insights/invalidate-play-statistics.ts';
import { TuneInsights } from '../../insights/tune-insights.tsx';
import { NoSettingsCard, SettingsCarousel } from '../../notation/settings-carousel.tsx';
import { StatusSheet } from '../../user-tunes/status-sheet.tsx';
import { useSetTuneStatus } from '../../user-tunes/use-set-tune-status.ts';
import { useTuneListActions } from '../../user-tunes/use-tune-list-actions.ts';
import { useUserTunes } from '../../user-tunes/user-tunes-provider.tsx';
import { OfflineNotice } from '../offline-notice.tsx';
import { SettingActions } from './setting-actions.tsx';
import { StatusPicker } from './status-picker.tsx';
import { TuneHeading } from './tune-heading.tsx';
import { TuneSource } from './tune-source.tsx';

/** Past this scroll offset, the header displays the tune's name. */
const HEADER_TITLE_OFFSET = TYPOGRAPHY.display.lineHeight;
const SCROLL_EVENT_INTERVAL_MS = 50;

interface TuneDetailProps {
  tune: Tune;
  initialSettingId: string | undefined;
  isRefetchError: boolean;
  onRefresh: () => Promise<unknown>;
}

export function TuneDetail({
  tune,
  initialSettingId,
  isRefetchError,
  onRefresh,
}: TuneDetailProps): ReactElement {
  const queryClient = useQueryClient();
  const userTune = useUserTunes().userTuneById.get(tune.id);
  const setTuneStatus = useSetTuneStatus();
  const { preferSetting } = useTuneListActions();
  const refreshControl = useRefreshControl(() =>
    Promise.all([onRefresh(), invalidatePlayStatistics(queryClient)]),
  );
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [selection, setSelection] = useState({ settingId: initialSettingId, semitones: 0 });
  // Only a listed tune has a preferred setting, so an unlisted tune needs a status first.
  const [settingAwaitingStatus, setSettingAwaitingStatus] = useState<Setting>();

  const displayedId = selection.settingId ?? userTune?.preferredSettingId;
  const setting = tune.settings.find(({ id }) => id === displayedId) ?? tune.settings[0];

  function handlePreferSetting(): void {
    if (userTune && setting) preferSetting(tune.id, setting);
    else setSettingAwaitingStatus(setting);
  }

  return (
    <>
      <StackHeader title={isNameHidden ? tune.name : undefined}>
        {setting && (
          <SettingActions tune={tune} setting={setting} semitones={selection.semitones} />
        )}
      </StackHeader>
      <ScrollContent
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)
        }
      >
        <TuneHeading tune={tune} />
        <OfflineNotice isRefetchError={isRefetchError} />
        <StatusPicker
          status={userTune?.status ?? null}
          onChange={(status) => setTuneStatus(tune, status)}
        />
        {setting ? (
          <SettingsCarousel
            tune={tune}
            setting={setting}
            semitones={selection.semitones}
            isPreferred={setting.id === userTune?.preferredSettingId}
            onPrefer={handlePreferSetting}
            onSettingChange={(settingId, semitones) => setSelection({ settingId, semitones })}
          />
        ) : (
          <NoSettingsCard />
        )}
        <TuneInsights tuneId={tune.id} />
        {tune.archiveTuneId !== null && (
          <TuneSource
            archiveTuneId={tune.archiveTuneId}
            archiveSettingId={setting?.archiveSettingId ?? null}
          />
        )}
      </ScrollContent>
      {settingAwaitingStatus && (
        <StatusSheet
          tune={tune}
          onChange={(status) => setTuneStatus(tune, status, settingAwaitingStatus)}
          onClose={() => setSettingAwaitingStatus(undefined)}
        />
      )}
    </>
  );
}
