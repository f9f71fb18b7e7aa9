import { zodResolver } from '@hookform/resolvers/zod';
import { moderationApi, suspension, type Report } from '@td/core/api/moderation';
import { TEXT_LIMITS } from '@td/core/rules/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showFormFailure } from '../../hooks/formFailure';
import { useDecision } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { personName } from '../../i18n/people';
import { isFailure } from '../../services/api/failure';
import { showFailure, showToast } from '../../store/toast';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { InlineError } from '../common/InlineError';
import { Sheet } from '../common/Sheet';

interface Props {
  report: Report;
  visible: boolean;
  onClose: () => void;
  onSuspended: () => void;
}

export function SuspendSheet({ report, visible, onClose, onSuspended }: Props): ReactNode {
  const name = personName(report.reported);
  const suspend = useDecision(moderationApi.suspend);
  const form = useForm({ resolver: zodResolver(suspension), defaultValues: { reason: '' } });

  const submit = form.handleSubmit(async (body) => {
    try {
      await suspend.mutateAsync({ params: { id: report.id }, body });
      showToast({ message: t('moderation.suspend.done', { name }), tone: 'success' });
      onSuspended();
    } catch (error) {
      // The sheet goes with a report that someone else has closed.
      if (isFailure(error, 'conflict')) showFailure(error);
      else showFormFailure(form, error);
    }
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('moderation.suspend.title', { name })}
      footer={
        <>
          <InlineError message={form.formState.errors.root?.message} />
          <Button
            look="danger"
            label={t('moderation.suspend.confirm')}
            busy={suspend.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="reason"
        multiline
        limit={TEXT_LIMITS.moderatorReason.max}
        label={t('moderation.suspend.reason')}
        hint={t('moderation.suspend.hint')}
      />
    </Sheet>
  );
}
