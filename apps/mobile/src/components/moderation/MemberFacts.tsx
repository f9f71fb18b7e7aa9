import type { MemberRecord, ReportTally } from '@td/core/api/moderation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { joinFacts } from '../../i18n/members';
import { dateText } from '../../i18n/time';
import { GlassCard } from '../common/GlassCard';
import { Text } from '../common/Text';

const STATES = ['open', 'actioned', 'dismissed'] as const;

function tallyText(tally: ReportTally): string {
  const parts = STATES.map(
    (state) => tally[state] > 0 && t(`moderation.record.tally.${state}`, { amount: tally[state] }),
  );
  return joinFacts(...parts) || t('moderation.record.none');
}

export function MemberFacts({ record }: { record: MemberRecord }): ReactNode {
  const facts = [
    ['age', record.age],
    ['identity', record.genderIdentity && t(`common.identity.${record.genderIdentity}`)],
    ['joined', dateText(record.joinedAt)],
    ['blockedBy', t('moderation.record.members', { count: record.blockedBy })],
    ['blocking', t('moderation.record.members', { count: record.blocking })],
    ['reportsReceived', tallyText(record.reportsReceived)],
    ['reportsMade', tallyText(record.reportsMade)],
  ] as const;

  return (
    <GlassCard style={styles.card}>
      {facts.map(([name, value]) => (
        <View key={name} accessible style={styles.fact}>
          <Text preset="small" color="textSoft">
            {t(`moderation.record.${name}`)}
          </Text>
          <Text preset="label">{value ?? t('moderation.record.none')}</Text>
        </View>
      ))}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
