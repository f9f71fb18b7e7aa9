import {
  newFeedback,
  newReport,
  safetyApi,
  type ContactTopic,
  type NewFeedback,
} from '@td/core/api/safety';
import { z } from 'zod';
import { call } from '../services/api/client';
import { useBlock } from './useBlocks';
import { useServerForm, type ServerForm } from './useServerForm';

const reportFields = newReport.omit({ userId: true }).extend({ alsoBlock: z.boolean() });

export function useReportForm(userId: string): ServerForm<z.output<typeof reportFields>> {
  const block = useBlock();
  const blank = { note: '', alsoBlock: false };
  return useServerForm(reportFields, blank, async ({ alsoBlock, ...report }) => {
    // A block can be repeated and a report cannot, so this order makes a second try safe.
    if (alsoBlock) await block.mutateAsync(userId);
    await call(safetyApi.report, { body: { ...report, userId } });
  });
}

export function useContactForm(topic: ContactTopic | undefined): ServerForm<NewFeedback> {
  return useServerForm<NewFeedback>(newFeedback, { topic, body: '' }, (body) =>
    call(safetyApi.sendFeedback, { body }),
  );
}
