import type { Partner } from '@td/core/api/chat';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from '.';
import { dateText } from './time';

export function partnerName({ status, displayName }: Partner): string {
  return status === 'visible' ? displayName : t(`chat.member.${status}`);
}

export function dayText(instant: string, now: Date): string {
  const days = differenceInCalendarDays(now, instant);
  if (days > 1) return dateText(instant);
  return t(days === 1 ? 'chat.conversation.yesterday' : 'chat.conversation.today');
}

export function clockText(instant: string): string {
  return format(instant, 'p');
}
