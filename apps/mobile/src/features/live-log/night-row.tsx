import type { NightSummary } from '@tune-tracker/core/api/nights.ts';
import { isNightOpen } from '@tune-tracker/core/live-log/night-rules.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Badge } from '../../components/badge.tsx';
import { Icon } from '../../components/icon.tsx';
import { NameRow } from '../../components/name-row.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { formatNightSize } from './night-text.ts';

export function NightRow({ night }: { night: NightSummary }): ReactElement {
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const isOpen = isNightOpen(night, useNow());
  return (
    <NameRow
      name={localization.formatDate(night.date)}
      caption={formatNightSize(localization, night)}
      trailing={
        isOpen ? (
          <Badge hasDot tone="highlight" label={localization.formatMessage('liveLog.live')} />
        ) : (
          <Icon icon={ChevronRight} color="textSecondary" />
        )
      }
      onPress={() => navigation.navigate('NightDetail', { nightId: night.id })}
    />
  );
}
