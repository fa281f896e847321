import { distance } from 'fastest-levenshtein';

/** The shortest words in which a missing or extra letter, and a wrong one, still count as a slip. */
type Leniency = { dropFrom: number; replaceFrom: number };

export function isSwapOf(typed: string, meant: string) {
  const at = [...typed].findIndex((letter, index) => letter !== meant[index]);
  return typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2) === meant;
}

/** One slip of the fingers. The first letter is taken to be right, unless it is swapped. */
export function isTypoOf(typed: string, meant: string, { dropFrom, replaceFrom }: Leniency) {
  if (Math.abs(typed.length - meant.length) > 1 || typed === meant) return false;
  if (typed[0] !== meant[0] && typed[0] !== meant[1]) return false;

  const isSameLength = typed.length === meant.length;
  if (isSameLength && isSwapOf(typed, meant)) return true;
  const isLongEnough = meant.length >= (isSameLength ? replaceFrom : dropFrom);
  return isLongEnough && typed[0] === meant[0] && distance(typed, meant) === 1;
}
