import { useNavigation } from '@react-navigation/native';
import type { FlirtSummary } from '@td/core/api/flirts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { useFlirtSummary } from '../../hooks/useFlirts';
import { t } from '../../i18n';
import { GlassCard } from '../common/GlassCard';
import { Icon, IconDisc } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Avatar } from '../members/Avatar';

function statusOf(summary: FlirtSummary | undefined): string {
  if (summary?.unseen) return t('flirts.row.unseen', { count: summary.unseen });
  if (summary?.received) return t('flirts.row.received', { count: summary.received });
  return t('flirts.row.none');
}

/** The way from the Likes page to the Flirts screen, with the newest senders' faces. */
export function FlirtsRow({ compact }: { compact: boolean }): ReactNode {
  const navigation = useNavigation();
  const summary = useFlirtSummary();
  const status = statusOf(summary);
  return (
    <Touchable
      aria-label={t('common.withCount', { label: t('flirts.title'), amount: status })}
      onPress={() => navigation.navigate('Flirts')}
    >
      <GlassCard style={[styles.row, compact && styles.compactRow]}>
        {summary?.senders.length ? (
          <View style={styles.faces}>
            {summary.senders.map(({ id, displayName, photo }) => (
              <Avatar
                key={id}
                member={{ displayName, photo }}
                size={compact ? 'xs' : 'sm'}
                style={styles.face}
              />
            ))}
          </View>
        ) : (
          <IconDisc name="sparkles" />
        )}
        <View style={[styles.words, compact && styles.oneLine]}>
          <Text preset="strong">{t('flirts.title')}</Text>
          <Text preset="small" color={summary?.unseen ? 'cream' : 'textSoft'}>
            {status}
          </Text>
        </View>
        <Icon name="chevron-forward" size="sm" color="textSoft" />
      </GlassCard>
    </Touchable>
  );
}

const OVERLAP = space.md;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  compactRow: { minHeight: sizes.target, paddingVertical: space.xs },
  faces: { flexDirection: 'row', paddingLeft: OVERLAP },
  face: {
    marginLeft: -OVERLAP,
    borderRadius: radius.round,
    borderWidth: space.xxs,
    borderColor: colors.surface,
  },
  words: { flex: 1 },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
