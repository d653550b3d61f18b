import json
from pathlib import Path

import pytest

from tests.assistant_support import ask_assistant

DATA_DIRECTORY = Path(__file__).parents[2] / "data"


def read_labels(case):
    city_name = case["city"] and case["city"].partition(",")[0]
    categories = sorted(case["categories"]), sorted(case["excluded_categories"])
    return case["kind"], case["day_count"], *categories, city_name, case["scope"]


def read_interpretation(result):
    city_name = result["city"] and result["city"]["name"]
    categories = sorted(result["categories"]), sorted(result["excludedCategories"])
    return result["kind"], result["dayCount"], *categories, city_name, result["scope"]


# Both files are model-labelled.
@pytest.mark.parametrize("name", ["assistant-requests.jsonl", "assistant-requests-extra.jsonl"])
async def test_requests_are_read_as_labelled(alice, clock, name):
    await alice.create_place(title="Cafe 2 Days", category="cafe")
    await alice.create_place(title="7 Days Bakery", category="food")
    mismatches = []

    for line in (DATA_DIRECTORY / name).read_text("utf-8").splitlines():
        case = json.loads(line)
        clock.advance(seconds=1)
        answer = await ask_assistant(alice, case["request"])
        if (actual := read_interpretation(answer["interpretation"])) != read_labels(case):
            mismatches.append(f"{case['request']}: {actual}")

    assert not mismatches, "\n".join(mismatches)
