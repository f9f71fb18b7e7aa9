import type { Connection, DatabasePool } from '../../../platform/database/database';
import { entryOf } from './entry';
import { keyOf } from './keys';
import { loadMembers } from './load';
import { findNews, MAX_CHANGES, type Change, type News, type Question } from './news';
import { isAhead, type Snapshot } from './snapshot';
import type { MemberTree } from './tree';

export const ABOUT_NOBODY: Question = {
  viewerId: '00000000-0000-0000-0000-000000000000',
  hidesSwiped: false,
};

/** How far a copy has followed its log. */
interface Place {
  snapshot: Snapshot;
  changesRead: number;
}

/** Every discoverable member, as one log has told of them. */
export interface Copy {
  tree: MemberTree;
  logId: string;
  place: Place;
}

function holdsEveryChange(news: News, logId: string, since: Snapshot): boolean {
  const hasDatabaseGoneBack = isAhead(since, news.snapshot);
  return (
    news.logId === logId &&
    !hasDatabaseGoneBack &&
    !isAhead(news.prunedThrough, since) &&
    news.changes.length < MAX_CHANGES
  );
}

function apply(changes: Change[], tree: MemberTree): void {
  const reread: Change[] = [];
  for (const change of changes) {
    if (change.activeAt) tree.markActive(keyOf(change.memberId), change.activeAt);
    else reread.push(change);
  }
  // These come last, since they are of the present and a logged time may not be.
  for (const { memberId, row } of reread) {
    tree.remove(keyOf(memberId));
    if (row) tree.add(entryOf(row));
  }
}

export interface Progress {
  news: News;
  /** The answer to another question came first, with a later change. */
  isOvertaken: boolean;
}

/** Brings the copy up to the moment of the news. It is `lost` if the log cannot do that. */
export async function advance(
  connection: Connection,
  copy: Copy,
  question: Question,
): Promise<Progress | 'lost'> {
  const { snapshot: since, changesRead: readBefore } = copy.place;
  const news = await findNews(connection, question, since);
  if (!news || !holdsEveryChange(news, copy.logId, since)) return 'lost';

  const changesRead = readBefore + news.changes.length;
  if (changesRead < copy.place.changesRead) return { news, isOvertaken: true };
  if (changesRead > copy.place.changesRead) apply(news.changes, copy.tree);
  copy.place = { snapshot: news.snapshot, changesRead };
  return { news, isOvertaken: false };
}

export async function makeCopy(db: DatabasePool): Promise<Copy> {
  const { tree, bookmark } = await loadMembers(db);
  const copy = {
    tree,
    logId: bookmark.logId,
    place: { snapshot: bookmark.snapshot, changesRead: 0 },
  };
  // Or else each waiting search would fetch all that changed during the load.
  await db.withConnection((connection) => advance(connection, copy, ABOUT_NOBODY));
  return copy;
}
