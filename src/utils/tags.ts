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

/** False for a word that holds only tags and punctuation. */
const hasText = (word: string) =>
  !/^[(,]*(?:#[\p{L}\p{M}\p{N}_]+[),.;!]*)*$/u.test(word);

function trimLineTags(line: string): string[] {
  const words = line.split(/\s+/);
  const textFlags = words.map(hasText);
  return words.slice(textFlags.indexOf(true), textFlags.lastIndexOf(true) + 1);
}

/** `note` on one line, without the tags that start or end a line. One inside a sentence stays. */
export function trimTags(note: string): string {
  return note.split('\n').flatMap(trimLineTags).join(' ');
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
