import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import type { Paged } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { Button } from './Button';
import { Text } from './Text';

const SKELETON_CELLS = 6;

const range = (length: number): number[] => Array.from({ length }, (_, index) => index);

export function ListSkeleton({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {range(Math.ceil(SKELETON_CELLS / columns)).map((row) => (
        <View key={row} style={styles.row}>
          {range(columns).map((column) => (
            <View key={column} style={styles.cell}>
              {children}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface NextPageProps {
  state: Exclude<Paged<unknown>['nextPage'], 'none'>;
  onLoad: () => void;
}

export function NextPage({ state, onLoad }: NextPageProps): ReactNode {
  return (
    <View style={styles.footer}>
      {state === 'failed' || state === 'offline' ? (
        <Text preset="small" color="textSoft" centered>
          {t(state === 'failed' ? 'common.error.more' : 'common.offline.body')}
        </Text>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.cream} />
      )}
      {state === 'failed' && (
        <Button
          look="secondary"
          compact
          icon="refresh"
          label={t('common.retry')}
          onPress={onLoad}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  footer: { alignItems: 'center', gap: space.md, paddingVertical: space.lg },
});
