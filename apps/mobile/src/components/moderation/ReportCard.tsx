import type { Report } from '@td/core/api/moderation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { t } from '../../i18n';
import { joinFacts } from '../../i18n/members';
import { personName } from '../../i18n/people';
import { timeAgo } from '../../i18n/time';
import { serverNow } from '../../services/api/clock';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { REASON_ICONS } from '../safety/icons';
import { RecordCard } from '../safety/RecordCard';
import { StatusTag } from './StatusTag';

interface Props {
  report: Report;
  selected?: boolean;
  /** Cuts the note short, as in the queue. */
  brief?: boolean;
}

export function ReportCard({ report, selected, brief }: Props): ReactNode {
  const { reason, reported, reporter, state, note, createdAt } = report;
  return (
    <RecordCard
      icon={REASON_ICONS[reason]}
      title={joinFacts(personName(reported), t(`safety.reason.${reason}.title`))}
      detail={t('moderation.from', {
        name: personName(reporter),
        when: timeAgo(createdAt, serverNow()),
      })}
      tag={
        state === 'open' ? (
          <StatusTag person={reported} />
        ) : (
          <Tag label={t(`moderation.state.${state}`)} />
        )
      }
      style={selected && styles.selected}
    >
      {note !== '' && (
        <Text preset={brief ? 'small' : 'body'} numberOfLines={brief ? 2 : undefined}>
          {note}
        </Text>
      )}
    </RecordCard>
  );
}

const styles = StyleSheet.create({ selected: { borderColor: colors.cream } });
