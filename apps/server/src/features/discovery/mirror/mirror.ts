import type { DatabasePool } from '../../../platform/database/database';
import type { Exception } from '../../members/visibility';
import { ABOUT_NOBODY, advance, makeCopy, type Copy } from './copy';
import { IdSet, type IdList } from './id-list';
import type { Change, Question } from './news';
import type { MemberTree } from './tree';

const MAX_ATTEMPTS = 20;

/** Until the caller next waits, the tree is of the same moment as the exceptions. */
interface Answer<Draft> {
  tree: MemberTree;
  changes: Change[];
  exceptions: Record<Exception, IdSet>;
  /** Made from this tree before the changes came, so it may be wrong about those who changed. */
  draft: Draft | undefined;
}

/** This process's copy of every discoverable member. */
export interface Mirror {
  /**
   * The only way to the members, so that a search sees every change that any server committed before
   * it. It calls `makeDraft` while it waits for the database.
   */
  catchUp: <Draft>(
    question?: Question,
    makeDraft?: (tree: MemberTree) => Draft,
  ) => Promise<Answer<Draft>>;
}

export function createMirror(db: DatabasePool): Mirror {
  let current: Promise<Copy> | undefined;

  function load(): Promise<Copy> {
    return makeCopy(db).catch((error: unknown) => {
      current = undefined;
      throw error;
    });
  }

  return {
    async catchUp({ viewerId, hidesSwiped } = ABOUT_NOBODY, makeDraft) {
      // Whoever was hidden at any attempt stays so, even if unblocked a moment later.
      const hidden: IdList[] = [];
      for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
        const used = (current ??= load());
        const copy = await used;
        // Swipes are read once: a long list would make every attempt slow enough to be overtaken.
        const question = { viewerId, hidesSwiped: hidesSwiped && hidden.length === 0 };
        // The connection comes first, or each search in a queue for one would fetch the same backlog.
        const [progress, draft] = await db.withConnection((connection) =>
          Promise.all([advance(connection, copy, question), makeDraft?.(copy.tree)]),
        );
        if (progress === 'lost') {
          // Another search may have started the new load already.
          if (current === used) current = undefined;
          continue;
        }
        const { news, isOvertaken } = progress;
        hidden.push(news.hidden);
        // Older exceptions on newer members could show one who blocked the viewer, then went public.
        if (isOvertaken) continue;
        const exceptions = {
          hidden: new IdSet(hidden),
          privateLikers: new IdSet([news.privateLikers]),
        };
        return { tree: copy.tree, changes: news.changes, exceptions, draft };
      }
      throw new Error('The members changed faster than they could be read.');
    },
  };
}
