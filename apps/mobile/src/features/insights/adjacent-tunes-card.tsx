import type { CountedTune } from '@tune-tracker/core/api/insights.ts';
import type { ReactElement } from 'react';
import { Badge } from '../../components/badge.tsx';
import { DividedList } from '../../components/divided-list.tsx';
import { NameRow } from '../../components/name-row.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { InsightCard } from './insight-card.tsx';

interface AdjacentTunesCardProps {
  title: string;
  tunes: CountedTune[];
}

export function AdjacentTunesCard({ title, tunes }: AdjacentTunesCardProps): ReactElement | null {
  const { formatMessage, formatTypeAndKey } = useLocalization();
  const navigation = useAppNavigation();
  if (tunes.length === 0) return null;

  return (
    <InsightCard title={title}>
      <DividedList>
        {tunes.map((tune) => (
          <NameRow
            key={tune.id}
            name={tune.name}
            caption={formatTypeAndKey(tune)}
            trailing={
              <Badge label={formatMessage('common.timeCount', { count: tune.playCount })} />
            }
            onPress={() => navigation.push('TuneDetail', { tuneId: tune.id })}
          />
        ))}
      </DividedList>
    </InsightCard>
  );
}
