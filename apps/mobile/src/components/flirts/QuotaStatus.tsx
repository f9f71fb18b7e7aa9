import type { Quota } from '@td/core/rules/flirts';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../i18n';
import { countdownText } from '../../i18n/flirts';
import { Text } from '../common/Text';
import { QuotaMeter } from './QuotaMeter';
import { RemindButton } from './RemindButton';

const MAX_FIGURE_SCALE = 1.5;

function wordsFor(
  { limit, remaining, nextFreeAt }: Quota,
  now: Date,
): Record<'title' | 'figure' | 'note', string> {
  if (limit === null || remaining === null) {
    return {
      title: t('flirts.quota.unlimitedTitle'),
      figure: t('flirts.quota.unlimited'),
      note: t('flirts.quota.onceADay'),
    };
  }
  if (nextFreeAt === null) {
    return {
      title: t('flirts.quota.leftTitle'),
      figure: t('flirts.quota.left', { count: remaining, limit }),
      note: t('flirts.quota.rolling'),
    };
  }
  return {
    title: t('flirts.quota.next'),
    figure: countdownText(nextFreeAt, now),
    note: t('flirts.quota.used', { limit }),
  };
}

/** What is left in large figures, or at the limit the ticking time until the next flirt. */
export function QuotaStatus({ quota }: { quota: Quota }): ReactNode {
  const { nextFreeAt } = quota;
  const now = useServerNow(nextFreeAt ? millisecondsInSecond : undefined);
  const { title, figure, note } = wordsFor(quota, now);
  return (
    <View style={styles.status}>
      <View style={styles.top}>
        <View accessible role={nextFreeAt ? 'timer' : undefined}>
          <Text preset="small" color="textSoft">
            {title}
          </Text>
          <Text
            preset="display"
            color="cream"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            style={styles.figure}
          >
            {figure}
          </Text>
        </View>
        {nextFreeAt !== null && <RemindButton at={nextFreeAt} />}
      </View>
      <QuotaMeter quota={quota} />
      <Text preset="small" color="textSoft">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  figure: { fontVariant: ['tabular-nums'] },
});
