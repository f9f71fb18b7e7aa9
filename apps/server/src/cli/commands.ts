import { hasModerator } from '../features/moderation/account-queries';
import { makeModerator } from '../features/moderation/appoint';
import { readSettings } from '../platform/settings';
import { backUp, restore } from './backup';
import { runDemo } from './demo';
import { withPlatform } from './platform';
import { serve } from './serve';

const NO_MODERATOR =
  'There is no moderator, so nobody reviews photos or reports. Sign up, then run: transgender-dating moderator EMAIL';

interface Command {
  /** The name of its one argument, if it takes one. */
  argument?: string;
  summary: string;
  run: (argument: string) => Promise<void>;
}

export const COMMANDS: Record<string, Command> = {
  serve: {
    summary: 'Run the server and the web app (the default)',
    run: () =>
      withPlatform(readSettings(process.env), async (platform) => {
        if (platform.settings.PUBLIC_URL && !(await hasModerator(platform.db))) {
          platform.log.warn(NO_MODERATOR);
        }
        await serve(platform, (url) => platform.log.info(`Listening at ${url}`));
      }),
  },
  demo: {
    summary: 'The same, with fictional members, in a data folder of its own',
    run: () => runDemo(process.env),
  },
  moderator: {
    argument: 'EMAIL',
    summary: 'Make an account a moderator',
    run: (email) =>
      withPlatform(readSettings(process.env), async (platform) => {
        await makeModerator(platform, email);
        console.log('This account is now a moderator.');
      }),
  },
  backup: {
    argument: 'FILE',
    summary: 'Save the database and the photos in one file',
    run: (path) => backUp(readSettings(process.env), path),
  },
  restore: {
    argument: 'FILE',
    summary: 'Load a backup into an empty database of either kind',
    run: (path) => restore(readSettings(process.env), path),
  },
};
