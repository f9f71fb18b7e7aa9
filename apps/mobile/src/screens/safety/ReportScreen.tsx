import type { StaticScreenProps } from '@react-navigation/native';
import { EVIDENCE_MESSAGES, REPORT_REASONS } from '@td/core/api/safety';
import { TEXT_LIMITS } from '@td/core/rules/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/FormField';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SwitchRow } from '../../components/common/SettingsRows';
import { ChoiceField } from '../../components/safety/ChoiceField';
import { REASON_ICONS } from '../../components/safety/icons';
import { ReportSent } from '../../components/safety/ReportSent';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMember } from '../../hooks/useMember';
import { useReportForm } from '../../hooks/useSafetyForms';
import { t } from '../../i18n';

const REASONS = REPORT_REASONS.map((value) => ({
  value,
  icon: REASON_ICONS[value],
  title: t(`safety.reason.${value}.title`),
  detail: t(`safety.reason.${value}.detail`),
}));

export function ReportScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  // A member who has become unavailable can still be reported, only without their name.
  const name = useMember(route.params.memberId).data?.displayName;
  const { form, submit, busy, sent } = useReportForm(route.params.memberId);
  const { control, formState } = form;
  const { note, alsoBlock = false } = useWatch({ control });
  useLeaveGuard(Boolean(note) && !sent);

  if (sent) return <ReportSent memberId={route.params.memberId} alreadyBlocked={alsoBlock} />;
  return (
    <Screen
      back
      title={
        name === undefined ? t('safety.report.title') : t('safety.report.titleWithName', { name })
      }
      footer={
        <>
          <InlineError message={(formState.errors.root ?? formState.errors.reason)?.message} />
          <Button icon="flag" label={t('safety.report.send')} busy={busy} onPress={submit} />
        </>
      }
    >
      <ChoiceField
        control={control}
        name="reason"
        label={t('safety.report.question')}
        choices={REASONS}
      />
      <FormField
        control={control}
        name="note"
        multiline
        limit={TEXT_LIMITS.reportNote.max}
        label={t('safety.report.note')}
        hint={t('safety.report.noteHint', { messages: EVIDENCE_MESSAGES })}
      />
      <SettingsGroup>
        <SwitchRow
          danger
          icon="ban-outline"
          title={t('safety.report.alsoBlock')}
          detail={t('safety.menu.blockDetail')}
          value={alsoBlock}
          onChange={(value) => form.setValue('alsoBlock', value)}
        />
      </SettingsGroup>
    </Screen>
  );
}
