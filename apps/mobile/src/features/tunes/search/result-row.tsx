import type { TuneSearchResult } from '@tune-tracker/core/api/tunes.ts';
import type { ReactElement, ReactNode } from 'react';
import { Divider } from '../../../components/divider.tsx';
import { NameRow } from '../../../components/name-row.tsx';
import { Text } from '../../../components/text.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';

interface ResultRowProps {
  result: Pick<TuneSearchResult, 'name' | 'type' | 'key' | 'matchedAlias'>;
  trailing: ReactNode;
  onPress: () => void;
}

export function ResultRow({ result, trailing, onPress }: ResultRowProps): ReactElement {
  const { formatMessage, formatTypeAndKey } = useLocalization();
  return (
    <>
      <NameRow
        name={result.name}
        caption={formatTypeAndKey(result)}
        trailing={trailing}
        onPress={onPress}
      >
        {result.matchedAlias !== null && (
          <Text variant="captionStrong" color="accent">
            {formatMessage('tunes.alsoKnownAs', { aliases: result.matchedAlias })}
          </Text>
        )}
      </NameRow>
      <Divider />
    </>
  );
}
