import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../../platform/database/database';
import { ABOUT_NOBODY, advance, makeCopy, type Copy, type Progress } from './copy';
import type { IdList } from './id-list';
import type { News, Question } from './news';
import type { MemberTree } from './tree';

const MAX_ATTEMPTS = 20;

/** Until the caller next waits, the tree is of the same moment as the news. */
interface Answer<Draft> {
  tree: MemberTree;
  news: News;
  /** Made from this tree before the news came, so it may be wrong about those who changed. */
  draft: Draft | undefined;
}

/** This process's copy of every discoverable member. */
export interface Mirror {
  /**
   * The only way to the members, so that a search sees every change that any server committed before
   * it. It calls `makeDraft` if it has to wait for the database.
   */
  catchUp: <Draft>(
    question?: Question,
    makeDraft?: (tree: MemberTree) => Draft,
  ) => Promise<Answer<Draft>>;
}

/** The connection comes first, or each search in a queue for one would fetch the same backlog. */
function ask<Draft>(
  db: Database,
  copy: Copy,
  question: Question,
  makeDraft?: (tree: MemberTree) => Draft,
): Promise<{ draft: Draft | undefined; progress: Progress | 'lost' }> {
  return db.connection().execute(async (connection) => {
    const asked = advance(connection, copy, question);
    // By the event loop's next turn the query has gone out.
    const isWaiting = makeDraft && (await Promise.race([asked, setImmediate(true)])) === true;
    return { draft: isWaiting ? makeDraft(copy.tree) : undefined, progress: await asked };
  });
}

export function createMirror(database: Database): Mirror {
  // Its queries name their own columns, and renaming every row's would slow the load.
  const db = database.withoutPlugins();
  let current: Promise<Copy> | undefined;

  function load(): Promise<Copy> {
    return makeCopy(db).catch((error: unknown) => {
      current = undefined;
      throw error;
    });
  }

  return {
    async catchUp({ viewerId, hidesSwiped } = ABOUT_NOBODY, makeDraft) {
      // Read only once: a long list would make every attempt slow enough to be overtaken.
      let swiped: IdList | undefined;
      for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
        const used = (current ??= load());
        const copy = await used;
        const question: Question = { viewerId, hidesSwiped: hidesSwiped && !swiped };
        const { draft, progress } = await ask(db, copy, question, makeDraft);
        if (progress === 'lost') {
          // Another search may have started the new load already.
          if (current === used) current = undefined;
          continue;
        }
        const { news, isOvertaken } = progress;
        swiped ??= news.swiped;
        // Older exceptions on newer members could show one who blocked the viewer, then went public.
        if (!isOvertaken) return { tree: copy.tree, news: { ...news, swiped }, draft };
      }
      throw new Error('The members changed faster than they could be read.');
    },
  };
}
