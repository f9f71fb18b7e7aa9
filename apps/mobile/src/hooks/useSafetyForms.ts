import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  newFeedback,
  newReport,
  safetyApi,
  type ContactTopic,
  type NewFeedback,
} from '@td/core/api/safety';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { call } from '../services/api/client';
import { showFormFailure } from './formFailure';
import { useBlock } from './useBlocks';

interface SendableForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  send: () => void;
  sending: boolean;
  sent: boolean;
}

function useSending<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  deliver: (values: Values) => Promise<unknown>,
): SendableForm<Values> {
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: deliver,
    onError: (error) => showFormFailure(form, error),
  });
  const submit = form.handleSubmit((values) => mutate(values));
  return { form, send: () => void submit(), sending: isPending, sent: isSuccess };
}

const reportFields = newReport.omit({ userId: true }).extend({ alsoBlock: z.boolean() });
type ReportValues = z.output<typeof reportFields>;

export function useReportForm(userId: string): SendableForm<ReportValues> {
  const block = useBlock();
  const form = useForm<ReportValues>({
    resolver: zodResolver(reportFields),
    defaultValues: { note: '', alsoBlock: false },
  });
  return useSending(form, async ({ alsoBlock, ...report }) => {
    // A block can be repeated and a report cannot, so this order makes a second try safe.
    if (alsoBlock) await block.mutateAsync(userId);
    await call(safetyApi.report, { body: { ...report, userId } });
  });
}

export function useContactForm(topic: ContactTopic | undefined): SendableForm<NewFeedback> {
  const form = useForm<NewFeedback>({
    resolver: zodResolver(newFeedback),
    defaultValues: { topic, body: '' },
  });
  return useSending(form, (body) => call(safetyApi.sendFeedback, { body }));
}
