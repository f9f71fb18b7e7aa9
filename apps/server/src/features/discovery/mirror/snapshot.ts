/** PostgreSQL's record of which transactions had ended at one moment: `xmin:xmax:running,…`. */
export type Snapshot = string;

function transactionsEnded(snapshot: Snapshot): number {
  const firstUnseen = parseInt(snapshot.slice(snapshot.indexOf(':') + 1));
  const running = snapshot.slice(snapshot.lastIndexOf(':') + 1);
  return firstUnseen - (running ? running.split(',').length : 0);
}

/** Whether `one` sees a transaction that `other` does not. */
export function isAhead(one: Snapshot, other: Snapshot): boolean {
  return transactionsEnded(one) > transactionsEnded(other);
}
