import { currentSignIn } from '../services/api/credentials';
import { useSwipes } from './swipes';

/** Resolves to whether it succeeded, and is told the same of the request that it waited for. */
type Request = (previousSucceeded: boolean) => Promise<boolean>;

const IDLE = Promise.resolve(true);
let last = IDLE;

const countUnsent = (change: number): void =>
  useSwipes.setState(({ unsent }) => ({ unsent: unsent + change }));

/** Sends one request at a time, in the order given, so that an undo cannot overtake its swipe. */
export function enqueue(request: Request): Promise<boolean> {
  const signIn = currentSignIn();
  // What one member left waiting must never be sent as the next.
  const stillSignedIn = (): boolean => currentSignIn() === signIn;
  const ahead = useSwipes.getState().unsent > 0 ? last : IDLE;

  countUnsent(1);
  last = ahead.then(async (previousSucceeded) => {
    const succeeded = stillSignedIn() && (await request(previousSucceeded));
    if (stillSignedIn()) countUnsent(-1);
    return succeeded;
  });
  return last;
}
