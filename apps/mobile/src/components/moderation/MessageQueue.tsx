import { moderationApi, type Ticket } from '@td/core/api/moderation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useDecision, useModerationList } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { personName } from '../../i18n/people';
import { timeAgo } from '../../i18n/time';
import { serverNow } from '../../services/api/clock';
import { showFailure } from '../../store/toast';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { MemberRowSkeleton } from '../members/MemberRow';
import { TOPIC_ICONS } from '../safety/icons';
import { RecordCard } from '../safety/RecordCard';
import { ReinstateButton } from './ReinstateButton';
import { StatusTag } from './StatusTag';

export function MessageQueue(): ReactNode {
  return (
    <PagedList
      list={useModerationList('messages')}
      renderItem={(ticket) => <TicketCard key={ticket.id} ticket={ticket} />}
      skeleton={<MemberRowSkeleton />}
      empty={
        <EmptyState
          icon="mail-open-outline"
          title={t('moderation.messages.emptyTitle')}
          body={t('moderation.messages.emptyBody')}
        />
      }
    />
  );
}

function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const { id, topic, body, sender, replyTo, suspensionReason, createdAt } = ticket;
  const close = useDecision(moderationApi.closeMessage);
  return (
    <RecordCard
      icon={TOPIC_ICONS[topic]}
      title={t(`safety.topic.${topic}`)}
      detail={t('moderation.from', {
        name: personName(sender),
        when: timeAgo(createdAt, serverNow()),
      })}
      tag={<StatusTag person={sender} />}
    >
      <Text>{body}</Text>
      {suspensionReason !== null && (
        <Text preset="small" color="cream">
          {t('moderation.messages.suspendedFor', { reason: suspensionReason })}
        </Text>
      )}
      {replyTo !== null && (
        <Text selectable preset="small" color="textSoft">
          {t('moderation.messages.replyTo', { email: replyTo })}
        </Text>
      )}
      <View style={styles.actions}>
        {sender.status === 'suspended' && <ReinstateButton member={sender} />}
        <Button
          compact
          look="secondary"
          icon="checkmark"
          label={t('moderation.messages.close')}
          busy={close.isPending}
          onPress={() => close.mutate({ params: { id } }, { onError: showFailure })}
        />
      </View>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
