import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { CardStack } from '../../components/discovery/CardStack';
import { useSearchSheets } from '../../components/discovery/useSearchSheets';
import { WidenOffer } from '../../components/discovery/WidenOffer';
import { radius } from '../../constants/theme';
import { useDeck } from '../../hooks/useDeck';
import { whenEmpty } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';

export function QuickMatchScreen(): ReactNode {
  const deck = useDeck();
  const { sheets, ...controls } = useSearchSheets();
  const { state, retry } = whenEmpty(deck);

  return (
    <Screen
      back
      layout="fill"
      title={t('discovery.quickMatch')}
      action={
        <IconButton
          icon="options-outline"
          label={t('discovery.filters.title')}
          onPress={controls.openFilters}
        />
      }
    >
      <CardStack cards={deck.items}>
        <ScrollView contentContainerStyle={styles.fill}>
          {state === 'loading' && <Skeleton style={[styles.fill, styles.card]} />}
          {state === 'failed' && <ErrorState error={deck.error} onRetry={retry} />}
          {state === 'empty' && (
            <WidenOffer
              icon="checkmark-done-outline"
              title={t('discovery.widen.seenEveryone')}
              controls={controls}
            />
          )}
        </ScrollView>
      </CardStack>
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { borderRadius: radius.xxl },
});
