import type { TuneStatistics } from '@tune-tracker/core/api/insights.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { createThemedStyles } from '../../theme/theme-context.tsx';
import { SPACING } from '../../theme/tokens.ts';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 3;
const EMPHASIZED_MONTH_COUNT = 3;

export function MonthlyPlaysChart({ months }: Pick<TuneStatistics, 'months'>): ReactElement {
  const styles = useStyles();
  const { formatMessage, formatMonth } = useLocalization();
  const maxPlayCount = Math.max(1, ...months.map(({ playCount }) => playCount));
  const bars = months.map(({ month, playCount }, index) => ({
    name: formatMonth(new Date(`${month}-01`).getUTCMonth(), 'short'),
    playCount,
    height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * playCount) / maxPlayCount,
    isEmphasized: playCount > 0 && index >= months.length - EMPHASIZED_MONTH_COUNT,
  }));
  const description = bars.map(({ name, playCount }) => `${name} ${playCount}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage('insights.chartLabel', { months: description })}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {bars.map(({ name, height, isEmphasized }) => (
          <View key={name} style={[styles.bar, isEmphasized && styles.emphasizedBar, { height }]} />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="tab" color="textSecondary">
          {bars.at(0)?.name}
        </Text>
        <Text variant="tab" color="textSecondary">
          {bars.at(-1)?.name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexGrow: 1, flexBasis: 120, gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, height: MAX_BAR_HEIGHT },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.border },
  emphasizedBar: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
