import type { ListEntry } from '../../api/generated';

/** The server sorts by votes, but a vote that it has yet to confirm counts too. */
export function findTopEntry(entries: ListEntry[]): ListEntry | undefined {
  const maxVoteCount = Math.max(...entries.map(entry => entry.voteCount));
  return entries.find(entry => entry.voteCount === maxVoteCount);
}
