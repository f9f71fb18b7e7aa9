import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../../platform/database/database';
import { entryOf } from './entry';
import { keyOf } from './keys';
import { loadCopy, type Copy } from './load';
import type { Bookmark } from './log';
import { findNews, MAX_CHANGES, type News, type Question } from './news';
import { isAhead } from './snapshot';
import type { MemberTree } from './tree';

const MAX_ATTEMPTS = 3;
const ABOUT_NOBODY: Question = { viewerId: null, hidesSwiped: false };

/** The tree holds every change that any server had committed before the question was asked. */
export interface Answer<Draft> {
  tree: MemberTree;
  news: News;
  /** Made from this tree before the news came, so it may be wrong about those who changed. */
  draft: Draft | undefined;
}

/** This process's copy of every discoverable member. */
export interface Mirror {
  /** The only way to the members. It calls `makeDraft` if it has to wait for the database. */
  catchUp: <Draft>(
    question?: Question,
    makeDraft?: (tree: MemberTree) => Draft,
  ) => Promise<Answer<Draft>>;
}

function holdsEveryChange(news: News, since: Bookmark): boolean {
  return (
    news.logId === since.logId &&
    !isAhead(news.prunedThrough, since.snapshot) &&
    (news.changes?.length ?? 0) < MAX_CHANGES
  );
}

function apply({ changes, logId, snapshot, prunedThrough }: News, copy: Copy): void {
  // The answers to searches that ran side by side arrive in any order.
  if (!isAhead(snapshot, copy.bookmark.snapshot)) return;
  for (const { memberId, row } of changes ?? []) {
    copy.tree.remove(keyOf(memberId));
    if (row) copy.tree.add(entryOf(row));
  }
  copy.bookmark = { logId, snapshot, prunedThrough };
}

export function createMirror(database: Database): Mirror {
  // Its queries name their own columns, and renaming every row's would slow the load.
  const db = database.withoutPlugins();
  let current: Promise<Copy> | undefined;

  function load(): Promise<Copy> {
    return loadCopy(db).catch((error: unknown) => {
      current = undefined;
      throw error;
    });
  }

  return {
    async catchUp({ viewerId, hidesSwiped } = ABOUT_NOBODY, makeDraft) {
      for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
        const used = (current ??= load());
        const copy = await used;
        const since = copy.bookmark;
        const asked = findNews(db, { viewerId, hidesSwiped, since: since.snapshot });
        // By the event loop's next turn the query has gone out.
        const isWaiting = makeDraft && (await Promise.race([asked, setImmediate(true)])) === true;
        const draft = isWaiting ? makeDraft(copy.tree) : undefined;
        const [news] = await asked;
        if (news && holdsEveryChange(news, since)) {
          apply(news, copy);
          return { tree: copy.tree, news, draft };
        }
        // Another search may have started the new load already.
        if (current === used) current = undefined;
      }
      throw new Error('The members changed faster than they could be read.');
    },
  };
}
