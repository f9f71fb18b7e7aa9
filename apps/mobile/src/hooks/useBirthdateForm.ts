import { zodResolver } from '@hookform/resolvers/zod';
import { accountsApi } from '@td/core/api/accounts';
import { profilesApi } from '@td/core/api/profiles';
import { ageOn, isPossibleBirthdate, utcDate, type CalendarDate } from '@td/core/rules/age';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../i18n';
import { birthdateText } from '../i18n/profile';
import { call } from '../services/api/client';
import { serverNow } from '../services/api/clock';
import { isFailure } from '../services/api/failure';
import { confirm } from '../store/dialog';
import { signOut } from '../store/session';
import { showFormFailure } from './formFailure';
import { setMe } from './useMe';

const parts = z.object({
  day: z.string().trim(),
  month: z.string().trim(),
  year: z.string().trim(),
});
export type DateParts = z.output<typeof parts>;

const toDate = ({ day, month, year }: DateParts): CalendarDate =>
  `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

function problemWith(typed: DateParts): string | undefined {
  if (Object.values(typed).includes('')) return t('profile.onboarding.birthdate.missing');
  const birthdate = toDate(typed);
  const isReal =
    accountsApi.setBirthdate.body.safeParse({ birthdate }).success &&
    isPossibleBirthdate(birthdate, utcDate(serverNow()));
  return isReal ? undefined : t('profile.onboarding.birthdate.impossible');
}

// The date is wrong as a whole, so its one error is kept under its first part.
const schema = parts.superRefine((typed, context) => {
  const message = problemWith(typed);
  if (message) context.addIssue({ code: 'custom', path: ['day'], message });
});

/** Worded alike for every age, so that it does not coach a minor into another date. */
function confirmAge(birthdate: CalendarDate): Promise<boolean> {
  const age = ageOn(birthdate, utcDate(serverNow()));
  return confirm({
    icon: 'calendar-outline',
    title: t('profile.onboarding.birthdate.confirmTitle', { age }),
    message: t('profile.onboarding.birthdate.confirmBody', { date: birthdateText(birthdate) }),
    confirmLabel: t('profile.onboarding.birthdate.confirm', { age }),
    cancelLabel: t('profile.onboarding.birthdate.change'),
  });
}

async function turnAway(): Promise<void> {
  await signOut();
  await confirm({
    icon: 'hand-left-outline',
    title: t('profile.onboarding.birthdate.underAgeTitle'),
    message: t('profile.onboarding.birthdate.underAgeBody'),
    confirmLabel: t('common.close'),
    cancelLabel: null,
  });
}

async function saveBirthdate(birthdate: CalendarDate): Promise<void> {
  try {
    await call(accountsApi.setBirthdate, { body: { birthdate } });
  } catch (error) {
    if (isFailure(error, 'under_age')) return turnAway();
    // A conflict means that an earlier try arrived, and only its answer was lost.
    if (!isFailure(error, 'conflict')) throw error;
  }
  setMe(await call(profilesApi.me));
}

export function useBirthdateForm(): { form: UseFormReturn<DateParts>; submit: () => void } {
  const form = useForm<DateParts>({
    resolver: zodResolver(schema),
    defaultValues: { day: '', month: '', year: '' },
  });
  const save = form.handleSubmit(async (typed) => {
    const birthdate = toDate(typed);
    if (!(await confirmAge(birthdate))) return;
    await saveBirthdate(birthdate).catch((error: unknown) => showFormFailure(form, error));
  });
  return { form, submit: () => void save() };
}
