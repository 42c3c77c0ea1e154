import type { TuneSet } from '@tune-tracker/core/api/nights.ts';
import { getSetNumber } from '@tune-tracker/core/live-log/ordering.ts';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { MenuRowProps } from '../../../components/menu-row.tsx';
import { ActionSheet } from '../../../components/sheet/action-sheet.tsx';
import { showToast } from '../../../components/toast.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { useLiveLog } from '../live-log-context.ts';
import { formatSetTitle } from '../night-text.ts';
import type { NightSheetProps } from './night-sheet.ts';

export function SetSheet({
  set,
  view: { night },
  permissions,
  onChangeSheet,
}: NightSheetProps & { set: TuneSet }): ReactElement {
  const localization = useLocalization();
  const { formatMessage } = localization;
  const { submitMutation } = useLiveLog();

  function removeSet(): void {
    const target = { nightId: night.id, setId: set.id };
    submitMutation({ type: 'removeSet', ...target });
    showToast(formatMessage('liveLog.setRemoved'), {
      label: formatMessage('common.undo'),
      onPress: () => submitMutation({ type: 'addSet', ...target }),
    });
  }

  const actions: MenuRowProps[] = [
    {
      icon: Plus,
      label: formatMessage('liveLog.addToThisSet'),
      onPress: () => onChangeSheet({ type: 'addTune', setId: set.id }),
    },
  ];
  if (set.entries.length === 0 && set.createdBy === permissions.userId) {
    actions.push({
      icon: Trash,
      label: formatMessage('liveLog.removeSet'),
      isDestructive: true,
      onPress: removeSet,
    });
  }
  return (
    <ActionSheet
      title={formatSetTitle(localization, set, getSetNumber(night, set.id))}
      actions={actions}
      onClose={() => onChangeSheet(null)}
    />
  );
}
