import { distanceKm } from '@td/core/rules/place';
import { PAGE_FETCH_SIZE } from '../../platform/paging';
import type { Found } from './mirror/entry';
import type { Change } from './mirror/news';
import type { Admits } from './mirror/scope';
import type { Walk } from './mirror/walk';

const SPARES_AT_ONCE = 8;
const MAX_MEMBERS = 2 * PAGE_FETCH_SIZE;

/** The start of a search, made before the viewer's exceptions and the latest changes are known. */
export class Draft {
  private readonly members: Found[] = [];
  private isComplete = false;

  constructor(
    private readonly rest: Walk,
    private readonly mayBeShown: Admits,
  ) {
    // The event loop reads its sockets between two immediates, but may not before the first.
    if (this.add(PAGE_FETCH_SIZE)) setImmediate(() => this.addSparesWhileIdle());
  }

  /** The page that it leads to, unless its walk is outdated or someone has come within its reach. */
  complete(changes: Change[], admits: Admits): Found[] | undefined {
    this.isComplete = true;
    const { members, rest } = this;
    const kept = members.filter(admits).slice(0, PAGE_FETCH_SIZE);
    const page = kept.concat(rest.next(PAGE_FETCH_SIZE - kept.length, admits));
    const last = page[PAGE_FETCH_SIZE - 1];
    const reachKm = last ? last.km + 1 : rest.scope.km;
    const hasNewcomer = changes.some(({ row }) => row && distanceKm(rest.scope, row) < reachKm);
    return hasNewcomer || rest.isOutdated() ? undefined : page;
  }

  /** False if there were not that many. */
  private add(count: number): boolean {
    const found = this.rest.next(count, this.mayBeShown);
    this.members.push(...found);
    return found.length === count;
  }

  /** They stand in for those whom the exceptions remove. A few at once never hold up the answer. */
  private addSparesWhileIdle(): void {
    setImmediate(() => {
      const wantsMore = !this.isComplete && this.members.length < MAX_MEMBERS;
      if (wantsMore && this.add(SPARES_AT_ONCE)) this.addSparesWhileIdle();
    });
  }
}
