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
  let tags = tagsByRecord.get(record);
  if (!tags) {
    tags = parseTags(record.privateNote);
    tagsByRecord.set(record, tags);
  }
  return tags;
}

export function listTagsByFrequency(records: readonly NotedRecord[]): string[] {
  const counts = new Map<string, number>();
  for (const record of records) {
    for (const tag of getTags(record)) {
      counts.set(tag, (counts.get(tag) ?? 0) + 1);
    }
  }
  return [...counts]
    .sort(([, first], [, second]) => second - first)
    .map(([tag]) => tag);
}
