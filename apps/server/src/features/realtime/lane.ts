/** Runs tasks one at a time, in the order they were added. */
export class Lane {
  /** Tasks that are waiting or running. */
  backlog = 0;
  /** Settles when every task so far has. */
  drained: Promise<void> = Promise.resolve();

  constructor(private readonly onError: (error: unknown) => void) {}

  add(task: () => Promise<void>): void {
    this.backlog++;
    this.drained = this.drained
      .then(task)
      .catch(this.onError)
      .then(() => {
        this.backlog--;
      });
  }
}
