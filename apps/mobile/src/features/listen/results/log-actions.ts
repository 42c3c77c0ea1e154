import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import type { Action } from '../../../components/button.tsx';
import type { FormatMessage } from '../../../i18n/messages.ts';
import type { ResultLogging } from './use-result-logging.ts';

/** A result gives at most one entry, so once it is logged another candidate can only replace it. */
export function listLogActions(
  formatMessage: FormatMessage,
  logging: ResultLogging | null,
  tune: TuneSummary,
): Action[] {
  if (logging === null) return [];
  const { entry, logTune, replaceTune } = logging;
  if (entry === undefined) {
    return [
      { label: formatMessage('listen.logToTonight'), onPress: () => logTune(tune) },
      { label: formatMessage('listen.logAsNewSet'), onPress: () => logTune(tune, 'newSet') },
    ];
  }
  if (entry.tune?.id === tune.id) return [];
  const label = formatMessage(entry.tune ? 'listen.logInstead' : 'listen.nameEntry');
  return [{ label, onPress: () => replaceTune(entry, tune) }];
}
