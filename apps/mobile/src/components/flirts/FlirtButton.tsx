import type { Card } from '@td/core/api/shapes';
import type { Quota } from '@td/core/rules/flirts';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useFlirtAgainAt, useFlirtQuota } from '../../hooks/useFlirtQuota';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../i18n';
import { countdownText, waitText } from '../../i18n/flirts';
import { openFlirt } from '../../store/flirts';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface Props {
  member: Card;
  /** `bar` fits a profile's action bar, and `reply` a flirt that was received. */
  look: 'bar' | 'wide' | 'reply' | 'icon';
  /** It is the main action of its screen. */
  leads?: boolean;
}

interface Standing {
  online: boolean;
  quota: Quota | undefined;
  againAt: string | undefined;
  now: Date;
}

const LABELS = { bar: 'flirt', icon: 'flirt', reply: 'back', wide: 'wide' } as const;

function faceOf(
  { member: { displayName: name }, look }: Props,
  { online, quota, againAt, now }: Standing,
): { icon: IconName; label: string; spoken: string } {
  if (!online) {
    const spoken = t('flirts.button.spoken.offline', { name });
    return { icon: 'cloud-offline-outline', label: t('flirts.button.offline'), spoken };
  }
  if (againAt) {
    const wait = waitText(againAt, now);
    const label = t(look === 'wide' ? 'flirts.button.againWide' : 'flirts.button.again', { wait });
    return {
      icon: 'hourglass-outline',
      label,
      spoken: t('flirts.button.spoken.again', { name, wait }),
    };
  }
  if (quota?.nextFreeAt) {
    const wait = waitText(quota.nextFreeAt, now);
    const label =
      look === 'bar' ? countdownText(quota.nextFreeAt, now) : t('flirts.button.next', { wait });
    return { icon: 'time-outline', label, spoken: t('flirts.button.spoken.next', { name, wait }) };
  }
  const label = t(`flirts.button.${LABELS[look]}`);
  const count = quota?.remaining;
  if (!count) {
    return { icon: 'sparkles', label, spoken: t('flirts.button.spoken.unlimited', { name }) };
  }
  return {
    icon: 'sparkles',
    label: t(look === 'wide' ? 'flirts.button.withLeftWide' : 'flirts.button.withLeft', {
      label,
      count,
    }),
    spoken: t('flirts.button.spoken.left', { name, count }),
  };
}

/** Opens the flirt sheet, and says what is left or how long the wait is. */
export function FlirtButton(props: Props): ReactNode {
  const { member, look, leads } = props;
  const online = useIsOnline();
  const quota = useFlirtQuota().data;
  const againAt = useFlirtAgainAt(member.id);
  const stepMs = look === 'bar' && !againAt ? millisecondsInSecond : millisecondsInMinute;
  const now = useServerNow((againAt ?? quota?.nextFreeAt) ? stepMs : undefined);

  const { icon, label, spoken } = faceOf(props, { online, quota, againAt, now });
  const shared = { disabled: !online, onPress: () => openFlirt(member) };
  if (look === 'icon') return <IconButton icon={icon} label={spoken} {...shared} />;

  // On a small phone the action bar has room for the longer labels only without their icon.
  const isTight = look === 'bar' && (!online || againAt !== undefined);
  return (
    <Button
      look={leads ? 'primary' : 'secondary'}
      compact={look !== 'wide'}
      icon={isTight ? undefined : icon}
      label={label}
      aria-label={spoken}
      style={look === 'bar' && styles.bar}
      {...shared}
    />
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.sm } });
