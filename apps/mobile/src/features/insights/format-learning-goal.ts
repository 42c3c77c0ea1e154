import type { FormatMessage } from '../../i18n/messages.ts';
import type { LearningGoal } from './coverage.ts';

/** "Learn 5 tunes to reach 71%". */
export function formatLearningGoal(
  formatMessage: FormatMessage,
  { tuneCount, percent }: LearningGoal,
): string {
  const tunes = formatMessage('common.tuneCount', { count: tuneCount });
  return formatMessage('insights.goal', { tunes, percent });
}
