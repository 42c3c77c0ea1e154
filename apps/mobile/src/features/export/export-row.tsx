import { useMutation } from '@tanstack/react-query';
import FileMusic from 'lucide-react-native/icons/file-music';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useApiClient } from '../../api/api-context.tsx';
import { NavigationRow } from '../../components/navigation-row.tsx';
import { ActionSheet } from '../../components/sheet/action-sheet.tsx';
import { Spinner } from '../../components/spinner.tsx';
import { showErrorToast, showToast } from '../../components/toast.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { useSignedInAction } from '../account/use-signed-in-action.ts';
import {
  buildEntriesCsvFile,
  buildTunesAbcFile,
  buildTunesCsvFile,
  type BuildExportFile,
} from './export-files.ts';

const EXPORTS = [
  { name: 'tunesCsv', format: 'csvFile', icon: Table, buildFile: buildTunesCsvFile },
  { name: 'tunesAbc', format: 'abcFile', icon: FileMusic, buildFile: buildTunesAbcFile },
  { name: 'entriesCsv', format: 'csvFile', icon: ListOrdered, buildFile: buildEntriesCsvFile },
] as const;

export function ExportRow(): ReactElement {
  const localization = useLocalization();
  const { formatMessage } = localization;
  const { fileSharing } = useAdapters();
  const apiClient = useApiClient();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useSignedInAction(
    () => setIsSheetOpen(true),
    () => formatMessage('account.export.signInReason'),
  );

  const { mutate: shareExport, isPending } = useMutation({
    async mutationFn(buildFile: BuildExportFile) {
      const file = await buildFile(apiClient, localization);
      if (file === null) showToast(formatMessage('account.export.empty'));
      else await fileSharing.shareFile(file);
    },
    onError: showErrorToast,
  });

  const title = formatMessage('account.export.title');
  const actions = EXPORTS.map(({ name, format, icon, buildFile }) => ({
    icon,
    label: formatMessage(`account.export.${name}`),
    caption: formatMessage(`account.export.${format}`),
    onPress: () => shareExport(buildFile),
  }));
  return (
    <>
      <NavigationRow
        icon={Share}
        label={title}
        caption={formatMessage('account.export.caption')}
        trailing={isPending ? <Spinner /> : undefined}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ActionSheet title={title} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
