import { useNavigation } from '@react-navigation/native';
import type { FlirtBox } from '@td/core/api/flirts';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { FlirtCard } from '../../components/flirts/FlirtCard';
import { QuotaCard } from '../../components/flirts/QuotaCard';
import { MemberRowSkeleton } from '../../components/members/MemberRow';
import { space } from '../../constants/theme';
import { useFlirtBox, useFlirtSummary } from '../../hooks/useFlirts';
import { useNewFlirtMarks } from '../../hooks/useNewFlirtMarks';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../i18n';

const BOXES = ['received', 'sent'] as const;

export function FlirtsScreen(): ReactNode {
  const navigation = useNavigation();
  const [box, setBox] = useState<FlirtBox>('received');
  // Both load at once, so that switching between them never waits.
  const lists = { received: useFlirtBox('received'), sent: useFlirtBox('sent') };
  const summary = useFlirtSummary();
  const isNew = useNewFlirtMarks(lists[box].items);
  const now = useServerNow(millisecondsInMinute);

  const segments = BOXES.map((value) => ({
    value,
    label: t(`flirts.box.${value}`),
    count: summary?.[value],
  }));

  return (
    <Screen title={t('flirts.title')} back layout="fill">
      <PagedList
        list={lists[box]}
        header={
          <View style={styles.header}>
            <QuotaCard />
            <Segments segments={segments} value={box} onChange={setBox} />
          </View>
        }
        renderItem={(entry) => <FlirtCard entry={entry} box={box} isNew={isNew(entry)} now={now} />}
        kindOf={() => box}
        skeleton={<MemberRowSkeleton />}
        empty={
          <EmptyState
            icon="sparkles-outline"
            title={t(`flirts.empty.${box}.title`)}
            body={t(`flirts.empty.${box}.body`)}
          >
            <Button
              label={t('flirts.empty.browse')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Matches' }, { pop: true })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
