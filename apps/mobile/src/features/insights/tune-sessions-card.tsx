import type { TuneSession } from '@tune-tracker/core/api/insights.ts';
import type { ReactElement } from 'react';
import { Badge } from '../../components/badge.tsx';
import { DividedList } from '../../components/divided-list.tsx';
import { NameRow } from '../../components/name-row.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { getLocalDate } from '../../i18n/date-formatters.ts';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { InsightCard } from './insight-card.tsx';

interface TuneSessionsCardProps {
  title: string;
  sessions: TuneSession[];
}

export function TuneSessionsCard({ title, sessions }: TuneSessionsCardProps): ReactElement | null {
  const { formatMessage, formatTimeSince } = useLocalization();
  const navigation = useAppNavigation();
  const today = getLocalDate(useNow());
  if (sessions.length === 0) return null;

  return (
    <InsightCard title={title}>
      <DividedList>
        {sessions.map(({ id, name, isRegular, playCount, lastPlayedDate }) => (
          <NameRow
            key={id}
            name={name}
            caption={formatMessage('insights.lastPlayed', {
              timeSince: formatTimeSince(lastPlayedDate, today),
            })}
            trailing={
              <Badge
                tone={isRegular ? 'accent' : 'neutral'}
                label={formatMessage('common.playCount', { count: playCount })}
              />
            }
            onPress={() => navigation.push('SessionDetail', { sessionId: id })}
          />
        ))}
      </DividedList>
    </InsightCard>
  );
}
