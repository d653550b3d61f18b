import re
import unicodedata

from anyascii import anyascii

# Hangul, kana and CJK ideographs: scripts that are searched as written.
CJK_CHARACTERS = "\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff"
OTHER_WORD_PATTERN = re.compile(rf"[^\W{CJK_CHARACTERS}]+")
APOSTROPHE_PATTERN = re.compile(r"['’‘ʼ`´\u0300-\u036f]")
SEPARATOR_PATTERN = re.compile(r"[\W_]+")


def normalize_text(text: str) -> str:
    """The form in which text is matched: "Ben’s Łódź!" becomes "bens lodz"."""
    composed_text = APOSTROPHE_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    latin_text = OTHER_WORD_PATTERN.sub(lambda word: anyascii(word[0]), composed_text)
    return SEPARATOR_PATTERN.sub(" ", APOSTROPHE_PATTERN.sub("", latin_text).lower()).strip()
