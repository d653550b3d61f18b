import pytest

from hereabouts.core.text import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ben’s", "bens"),
        ("Łódź", "lodz"),
        ("İSTANBUL", "istanbul"),
        ("Cafe\u0301  Central!", "cafe central"),
        ("東京タワー", "東京タワー"),
        ("남산 타워", "남산 타워"),
        ("🌅", ""),
    ],
)
def test_normalize_text(text, expected):
    assert normalize_text(text) == expected
