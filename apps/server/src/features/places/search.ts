import { TOWN_SUGGESTIONS } from '@td/core/api/places';
import { gazetteer, stringAt } from './gazetteer';
import { plainWords, searchKey } from './spelling';
import { townAt, type Place } from './towns';

const MAX_QUALIFIERS = 3;

/** A town scores its population times these, so "Roma" is Rome while "lon" is still London. */
const NAME_WEIGHTS = {
  main: { whole: 50, start: 1 },
  other: { whole: 2, start: 0.03 },
};
/** "MA" is Massachusetts, and only at a stretch the start of Maine. */
const STARTED_QUALIFIER_WEIGHT = 0.001;

function firstSpellingFrom(key: string): number {
  const { keys, ranks } = gazetteer().spellings;
  let [low, high] = [0, ranks.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (stringAt(keys, middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** How well each region answers to a qualifier, or undefined when none does. */
function regionWeights(qualifier: string): number[] | undefined {
  const weights = gazetteer().regions.map(({ keys }): number => {
    if (keys.includes(qualifier)) return 1;
    return keys.some((key) => key.startsWith(qualifier)) ? STARTED_QUALIFIER_WEIGHT : 0;
  });
  return weights.some(Boolean) ? weights : undefined;
}

function bestTowns(key: string, qualifiers: number[][]): Place[] {
  const { towns, spellings } = gazetteer();
  const endOfWhole = firstSpellingFrom(`${key}\0`);
  const end = firstSpellingFrom(`${key}\uffff`);
  let best: { rank: number; score: number }[] = [];
  let scoreToBeat = 0;

  for (let index = firstSpellingFrom(key); index < end; index++) {
    const rank = spellings.ranks[index] ?? 0;
    const weights = spellings.isMainName[index] ? NAME_WEIGHTS.main : NAME_WEIGHTS.other;
    let score =
      (towns.populations[rank] ?? 0) * (index < endOfWhole ? weights.whole : weights.start);
    for (const qualifier of qualifiers) score *= qualifier[towns.regions[rank] ?? 0] ?? 0;
    if (score <= scoreToBeat || best.some((held) => held.rank === rank && held.score >= score))
      continue;

    best = [...best.filter((held) => held.rank !== rank), { rank, score }]
      .sort((one, other) => other.score - one.score)
      .slice(0, TOWN_SUGGESTIONS);
    scoreToBeat = best[TOWN_SUGGESTIONS - 1]?.score ?? 0;
  }
  return best.map(({ rank }) => townAt(rank));
}

/** Reads "portland maine" as "portland, maine". */
function searchWithoutComma(words: string[], qualifiers: number[][]): Place[] {
  for (let split = words.length - 1; split >= Math.max(1, words.length - 3); split--) {
    const weights = regionWeights(words.slice(split).join(''));
    const found = weights
      ? bestTowns(words.slice(0, split).join(''), [weights, ...qualifiers])
      : [];
    if (found.length > 0) return found;
  }
  return [];
}

export function searchTowns(text: string): Place[] {
  const [name = '', ...rest] = text.normalize('NFKC').split(/[,،、]/);
  const words = plainWords(name);
  if (words.length === 0) return [];

  // A qualifier that the data lacks, such as a county, is passed over and hides nothing.
  const qualifiers = rest
    .map(searchKey)
    .filter(Boolean)
    .slice(0, MAX_QUALIFIERS)
    .map(regionWeights)
    .filter((weights) => weights !== undefined);
  const found = bestTowns(words.join(''), qualifiers);
  return found.length > 0 ? found : searchWithoutComma(words, qualifiers);
}
