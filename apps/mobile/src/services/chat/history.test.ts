import fc from 'fast-check';
import { aConversation, aMessage } from '../../../test/chat';
import { withMessage, withNewestPage, withOlderPage, type History } from './history';

const PAGE = 3;
const conversation = aConversation();
const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, step) => from + step);
const positionsIn = ({ messages }: History) => messages.map(({ position }) => position);

function pageEndingAt(last: number) {
  const first = Math.max(1, last - PAGE + 1);
  const items = range(first, last).map((position) => aMessage(conversation, position));
  return { items: items.reverse(), nextCursor: first > 1 ? String(first - 1) : null, readUpTo: 0 };
}

it('never holds a hole, a repeat or a swap, whatever arrives late, twice or not at all', () => {
  const TOTAL = 15;
  const arrival = fc.tuple(
    fc.constantFrom('live', 'newest', 'older'),
    fc.integer({ min: 1, max: TOTAL }),
  );

  fc.assert(
    fc.property(fc.array(arrival, { maxLength: 40 }), (arrivals) => {
      let history = withNewestPage(undefined, pageEndingAt(0));
      for (const [kind, position] of arrivals) {
        if (kind === 'live')
          history = withMessage(history, aMessage(conversation, position)) ?? history;
        if (kind === 'newest') history = withNewestPage(history, pageEndingAt(position));
        if (kind === 'older') history = withOlderPage(history, pageEndingAt(position));
        const [first = 1, ...rest] = positionsIn(history);
        expect(rest).toEqual(range(first + 1, first + rest.length));
      }

      history = withNewestPage(history, pageEndingAt(TOTAL));
      while (history.olderCursor)
        history = withOlderPage(history, pageEndingAt(Number(history.olderCursor)));
      expect(positionsIn(history)).toEqual(range(1, TOTAL));
    }),
    { seed: 1, numRuns: 200 },
  );
});
