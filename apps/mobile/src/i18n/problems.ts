import { z } from 'zod';
import { t } from '.';
import { common } from './en/common';

type Problem = keyof typeof common.problem;

const PROBLEMS = Object.keys(common.problem) as Problem[];

z.config({
  // The web app's content security policy forbids the code that zod would generate.
  jitless: true,
  customError: ({ input }) => (input ? common.problem.invalid : common.problem.required),
});

/** The catalogue's text for a message from a schema or the server; an unknown one stays as it is. */
export function problemText(message: string): string {
  const limit = /\d+/.exec(message)?.[0] ?? '';
  const template = limit ? message.replace(limit, '{{limit}}') : message;
  const problem = PROBLEMS.find((name) => common.problem[name] === template);
  return problem ? t(`common.problem.${problem}`, { limit }) : message;
}
