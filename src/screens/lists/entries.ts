import type { ListEntry } from '../../api/generated';

/** An entry whose votes change between two page requests can arrive in both pages. */
export function removeDuplicateEntries(entries: ListEntry[]): ListEntry[] {
  return [...new Map(entries.map(entry => [entry.place.id, entry])).values()];
}

/** The server sorts by votes, but a vote that it has yet to confirm counts too. */
export function findTopEntry(entries: ListEntry[]): ListEntry | undefined {
  const maxVoteCount = Math.max(...entries.map(entry => entry.voteCount));
  return entries.find(entry => entry.voteCount === maxVoteCount);
}
