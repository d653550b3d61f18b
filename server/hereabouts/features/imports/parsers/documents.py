"""Chooses a parser by content: Takeout translates file names, and phones rename downloads."""

import json
import re
from pathlib import PurePosixPath

from hereabouts.core.limits import MAX_IMPORT_NODE_COUNT
from hereabouts.features.imports import errors
from hereabouts.features.imports.parsers.json_formats import parse_json
from hereabouts.features.imports.parsers.records import (
    ParseResult,
    SpreadsheetOptions,
    WarningCode,
)
from hereabouts.features.imports.parsers.spreadsheet import parse_spreadsheet
from hereabouts.features.imports.parsers.xml_formats import parse_xml

SIGNATURE_LENGTH = 4096
BINARY_PATTERN = re.compile(r"[\x00-\x08]|^%PDF")
JSON_START_PATTERN = re.compile(r"\s*(\{|\[\s*[\[\]{\"\d])")
XML_START_PATTERN = re.compile(r"\s*<")
# The suffix with which Takeout and browsers tell equal file names apart.
COPY_SUFFIX_PATTERN = re.compile(r" ?\(\d+\)$")


def parse_document(content: bytes, *, file_name: str, options: SpreadsheetOptions) -> ParseResult:
    """Parses any supported format but an archive."""
    encoding = json.detect_encoding(content)
    signature = content[:SIGNATURE_LENGTH].decode(encoding, errors="replace")
    if BINARY_PATTERN.search(signature) or not signature.strip():
        raise errors.ImportFormatUnsupportedError("file is binary or empty")
    if sum(map(content.count, (b"<", b"[", b"{"))) > MAX_IMPORT_NODE_COUNT:
        raise errors.ImportTooComplexError(f"node count exceeds {MAX_IMPORT_NODE_COUNT}")
    try:
        if XML_START_PATTERN.match(signature):
            return parse_xml(content)
        is_encoding_assumed = False
        try:
            text = content.decode(encoding)
        except UnicodeDecodeError:
            # The encoding of Excel's CSV export on Western Windows locales.
            text, is_encoding_assumed = content.decode("cp1252", errors="replace"), True
        file_stem = COPY_SUFFIX_PATTERN.sub("", PurePosixPath(file_name).stem)
        if JSON_START_PATTERN.match(signature):
            result = parse_json(text, file_stem=file_stem)
        else:
            result = parse_spreadsheet(text, list_name=file_stem, options=options)
    except RecursionError as error:
        raise errors.ImportTooComplexError("nesting exceeds the recursion limit") from error
    result.warnings[WarningCode.ENCODING_ASSUMED] += is_encoding_assumed
    return result
