"""Finds the name of one of the viewer's lists inside a request."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.features.assistant.parser import spelling
from hereabouts.features.assistant.parser.interpretation import NamedList
from hereabouts.features.assistant.parser.word_sequence import WordSequence, find_phrase
from hereabouts.features.assistant.vocabulary import patterns
from hereabouts.models.lists import SharedList
from hereabouts.queries.lists import select_visible_lists
from hereabouts.queries.visibility import VIEWER_ID

SELECT_LIST_NAMES = select_visible_lists(VIEWER_ID).with_only_columns(
    SharedList.id, SharedList.name
)


def is_list_mention(sequence: WordSequence, span: range) -> bool:
    """A list called "Pizza" or "Rome" must not capture "pizza" or "2 days in Rome"."""
    name = sequence.join_words(span.start, span.stop)
    previous_words = sequence.words[: span.start]
    if "list" in (*previous_words[-2:], *sequence.words[span.stop : span.stop + 1], *name.split()):
        return True
    if previous_words[-1:] in (["my"], ["our"]):
        return True
    if len(span) == 1 or spelling.is_concept_phrase(name):
        return False
    return len(span) == len(sequence.words) or bool(
        patterns.LIST_PREPOSITION.search(" ".join(previous_words))
    )


async def read_named_list(
    session: AsyncSession, *, viewer_id: UUID, sequence: WordSequence
) -> NamedList | None:
    """Consumes the longest name that `sequence` holds."""
    rows = await session.execute(SELECT_LIST_NAMES, {VIEWER_ID.key: viewer_id})
    for list_id, name in sorted(rows, key=lambda row: (-len(row.name), row.id)):
        if (span := find_phrase(sequence, name)) and is_list_mention(sequence, span):
            sequence.mask_words(span)
            return NamedList(list_id, name)
    return None
