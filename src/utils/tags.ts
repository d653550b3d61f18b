import { groupBy } from './groupBy';

/** A URL, whose fragment is no tag, or a tag that does not continue a word. */
const URL_OR_TAG_PATTERN =
  /[a-z]{2,16}:\/\/\S+|(?:^|[^\p{L}\p{M}\p{N}_&])((?:#[\p{L}\p{M}\p{N}_]+)+)/giu;

/** The distinct `#words` of a private note, in lower case and with their `#`. */
export function parseTags(note: string | null): string[] {
  if (!note?.includes('#')) {
    return [];
  }
  const tags = [...note.matchAll(URL_OR_TAG_PATTERN)].flatMap(
    ([, adjacentTags]) => adjacentTags?.toLowerCase().match(/#[^#]+/g) ?? [],
  );
  return [...new Set(tags)];
}

/** `note` on one line, without its tags. */
export function removeTags(note: string): string {
  return note
    .replace(URL_OR_TAG_PATTERN, (match, tags?: string) =>
      tags ? match.slice(0, -tags.length) : match,
    )
    .replace(/\s+/g, ' ')
    .trim();
}

type NotedRecord = { privateNote: string | null };

const tagsByRecord = new WeakMap<NotedRecord, string[]>();

/** Parses each record's note once. */
export function getTags(record: NotedRecord): string[] {
  if (!tagsByRecord.has(record)) {
    tagsByRecord.set(record, parseTags(record.privateNote));
  }
  return tagsByRecord.get(record)!;
}

export function listTagsByFrequency(records: readonly NotedRecord[]): string[] {
  return [...groupBy(records.flatMap(getTags), tag => tag)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([tag]) => tag);
}
