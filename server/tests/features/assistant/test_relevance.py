from pathlib import Path

import pytest

from benchmarks.relevance import is_passing_answer, score_town

DATA_DIRECTORY = Path(__file__).parents[2] / "data"


# The town is model-labelled, and the vocabulary was written with it in view.
async def test_sample_town_is_answered(app):
    outcomes = await score_town(app, DATA_DIRECTORY / "relevance")

    failures = [f"{item.request}: {item.description}" for item in outcomes if not item.is_passed]
    assert len(failures) <= 0.05 * len(outcomes), "\n".join(failures)


@pytest.mark.parametrize(
    ("indexes", "relevant", "has_notice", "expected"),
    [
        ([1, 9, 2], [1, 2, 3], False, True),
        ([1, 8, 9, 2], [1, 2, 3], False, False),
        ([9, 1, 2], [1, 2, 3], False, False),
        ([1], [1, 2], False, True),
        ([], [1], True, False),
        ([], [], False, True),
        ([9], [], True, True),
        ([9], [], False, False),
    ],
)
def test_pass_rule(indexes, relevant, has_notice, expected):
    assert is_passing_answer(indexes, relevant, has_notice=has_notice) == expected
