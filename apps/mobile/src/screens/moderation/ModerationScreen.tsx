import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { MessageQueue } from '../../components/moderation/MessageQueue';
import { PhotoQueue } from '../../components/moderation/PhotoQueue';
import { ReportQueue } from '../../components/moderation/ReportQueue';
import { sizes, space } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useWorkload } from '../../hooks/useModeration';
import { t } from '../../i18n';

const QUEUES = { reports: ReportQueue, photos: PhotoQueue, messages: MessageQueue };
type QueueName = keyof typeof QUEUES;

const RECORDS = [
  {
    screen: 'SuspendedMembers',
    icon: 'lock-closed-outline',
    label: t('moderation.suspended.title'),
  },
  { screen: 'ModerationLog', icon: 'time-outline', label: t('moderation.log.title') },
] as const;

export function ModerationScreen(): ReactNode {
  const navigation = useNavigation();
  const wide = useIsWide();
  const workload = useWorkload().data;
  const [queue, setQueue] = useState<QueueName>('reports');
  const Queue = QUEUES[queue];

  const links = RECORDS.map(({ screen, ...link }) => {
    const open = (): void => navigation.navigate(screen);
    return wide ? (
      <Button key={screen} compact look="secondary" {...link} onPress={open} />
    ) : (
      <IconButton key={screen} {...link} onPress={open} />
    );
  });

  return (
    <Screen back wide layout="fill" title={t('moderation.title')} action={links}>
      <View style={styles.segments}>
        <Segments
          value={queue}
          onChange={setQueue}
          segments={(Object.keys(QUEUES) as QueueName[]).map((value) => ({
            value,
            label: t(`moderation.${value}.title`),
            count: workload?.[value],
          }))}
        />
      </View>
      <Queue />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.gutter, paddingVertical: space.sm },
});
