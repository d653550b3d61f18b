"""Turns a file's records into places that fit the limits of a title and a private note."""

import hashlib
import re
import unicodedata
from collections import Counter
from collections.abc import Iterable
from typing import TypeVar

from hereabouts.core import limits
from hereabouts.core.schemas import BLANK_TEXT_PATTERN
from hereabouts.features.imports.categories import infer_category
from hereabouts.features.imports.errors import ImportTooManyPlacesError
from hereabouts.features.imports.parsers.archives import parse_file
from hereabouts.features.imports.parsers.records import (
    SourceRecord,
    SpreadsheetOptions,
    WarningCode,
)
from hereabouts.features.imports.schemas import (
    FileWarning,
    ImportCandidate,
    ParsedFile,
    PreviewPlace,
    SpreadsheetColumn,
)
from hereabouts.models.places import Category

MAX_TAG_LENGTH = 40
MAX_TAG_COUNT = 30
# Control characters other than tab and line breaks, and the lone surrogates that JSON can hold.
UNSTORABLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")

Candidate = TypeVar("Candidate", bound=ImportCandidate)


def clean_line(text: str) -> str:
    line = " ".join(unicodedata.normalize("NFC", UNSTORABLE_PATTERN.sub("", text)).split())
    return "" if BLANK_TEXT_PATTERN.fullmatch(line) else line


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"


def format_tag(name: str) -> str:
    """Turns "Want to go!" into "#want_to_go". A name without a letter or digit gives ""."""
    characters = (
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in clean_line(name[: MAX_TAG_LENGTH * 2]).lower().replace("\ufe0f", "")
    )
    words = "_".join("".join(characters).split())
    return words and f"#{words[:MAX_TAG_LENGTH]}"


def join_note(lines: Iterable[str]) -> str:
    """Removes repeated lines and tags, and appends the tags after truncation."""
    texts: list[str] = []
    tags: list[str] = []
    for line in dict.fromkeys(filter(None, lines)):
        words = line.split()
        is_tag_line = all(word.startswith("#") and len(word) > 1 for word in words)
        (tags if is_tag_line else texts).extend(words if is_tag_line else [line])
    tag_line = truncate_text(" ".join(dict.fromkeys(tags)), limits.MAX_PRIVATE_NOTE_LENGTH // 2)
    text = truncate_text("\n".join(texts), limits.MAX_PRIVATE_NOTE_LENGTH - len(tag_line) - 1)
    return f"{text}\n{tag_line}".strip()


def is_note_truncated(note: str) -> bool:
    return len(note) >= limits.MAX_PRIVATE_NOTE_LENGTH - 1 and "…" in note


def calculate_fingerprint(record: SourceRecord, title: str) -> str:
    position = record.position and f"{record.position.lat:.5f},{record.position.lng:.5f}"
    identity = clean_line(record.source_id or position or record.address)
    return hashlib.sha256(f"{title}\n{identity}".casefold().encode()).hexdigest()[:32]


def build_candidate(record: SourceRecord) -> PreviewPlace | None:
    address = clean_line(record.address)
    full_title = clean_line(record.title) or address
    if not (full_title or record.position):
        return None
    title = truncate_text(full_title, limits.MAX_PLACE_TITLE_LENGTH)
    lines = [
        full_title if title != full_title else "",
        *map(clean_line, "\n".join(record.notes).splitlines()),
        address if address != title else "",
        *map(format_tag, record.tags[:MAX_TAG_COUNT]),
    ]
    return PreviewPlace(
        fingerprint=record.fingerprint or calculate_fingerprint(record, full_title),
        title=title or None,
        lat=record.position and record.position.lat,
        lng=record.position and record.position.lng,
        is_approximate=record.is_approximate,
        category=infer_category(record),
        private_note=join_note(lines),
        created_at=record.created_at,
    )


def merge_candidates(candidates: Iterable[Candidate]) -> list[Candidate]:
    """Merges equal fingerprints, keeping the best position, earliest date and all notes."""
    groups: dict[str, list[Candidate]] = {}
    for candidate in candidates:
        groups.setdefault(candidate.fingerprint, []).append(candidate)
    return [group[0] if len(group) == 1 else merge_group(group) for group in groups.values()]


def merge_group(group: list[Candidate]) -> Candidate:
    best = max(group, key=lambda candidate: (candidate.is_located, candidate.lat is not None))
    categories = (item.category for item in (best, *group) if item.category != Category.OTHER)
    return best.model_copy(
        update={
            "category": next(categories, Category.OTHER),
            "created_at": min(filter(None, (item.created_at for item in group)), default=None),
            "private_note": join_note(
                clean_line(line) for item in group for line in item.private_note.splitlines()
            ),
        }
    )


def read_candidates(content: bytes, file_name: str, options: SpreadsheetOptions) -> ParsedFile:
    """Synchronous and CPU-bound."""
    result = parse_file(content, file_name=file_name, options=options)
    candidates = list(filter(None, map(build_candidate, result.records)))
    places = merge_candidates(candidates)
    if len(places) > limits.MAX_PRIVATE_PLACE_COUNT:
        raise ImportTooManyPlacesError(
            f"place count {len(places)} exceeds {limits.MAX_PRIVATE_PLACE_COUNT}"
        )
    warnings = result.warnings + Counter(
        {
            WarningCode.RECORD_IGNORED: len(result.records) - len(candidates),
            WarningCode.RECORD_MERGED: len(candidates) - len(places),
            WarningCode.NOTE_TRUNCATED: sum(is_note_truncated(p.private_note) for p in places),
        }
    )
    return ParsedFile(
        places=places,
        warnings=[
            FileWarning(code=code, count=warnings[code]) for code in WarningCode if warnings[code]
        ],
        columns=[
            SpreadsheetColumn(name=clean_line(name), role=role, sample=clean_line(sample))
            for name, role, sample in result.columns
        ],
    )
