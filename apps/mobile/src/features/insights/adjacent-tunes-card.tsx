import type { CountedTune } from '@tune-tracker/core/api/insights.ts';
import { Fragment, type ReactElement } from 'react';
import { Badge } from '../../components/badge.tsx';
import { Divider } from '../../components/divider.tsx';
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
      {tunes.map((tune, index) => (
        <Fragment key={tune.id}>
          {index > 0 && <Divider />}
          <NameRow
            name={tune.name}
            caption={formatTypeAndKey(tune)}
            trailing={
              <Badge label={formatMessage('common.timeCount', { count: tune.playCount })} />
            }
            onPress={() => navigation.push('TuneDetail', { tuneId: tune.id })}
          />
        </Fragment>
      ))}
    </InsightCard>
  );
}
