"""Real exports, which are not in the repository. `expected.json` lists what each holds."""

import json
import os
from pathlib import Path

import pytest

from tests.import_support import get_warnings, parse_content

SAMPLE_DIRECTORY = os.environ.get("IMPORT_SAMPLE_DIRECTORY")
SAMPLES = (
    json.loads(Path(SAMPLE_DIRECTORY, "expected.json").read_bytes()) if SAMPLE_DIRECTORY else []
)


@pytest.mark.parametrize("sample", SAMPLES, ids=[sample["file"] for sample in SAMPLES])
def test_sample_file_matches_its_expected_content(sample):
    parsed_file = parse_content(Path(SAMPLE_DIRECTORY, sample["file"]).read_bytes(), sample["file"])

    places, warnings = parsed_file.places, get_warnings(parsed_file)
    counts = {
        # `expected.json` counts each visit to a Swarm venue.
        "place_count": sum(p.is_located for p in places) + warnings.get("record_merged", 0),
        "unlocated_count": sum(not place.is_located for place in places),
        "unlocated_with_s2_count": sum(place.is_approximate for place in places),
        "skipped": warnings.get("shape_skipped", 0),
        "ignored_count": warnings.get("record_ignored", 0),
    }
    assert counts == {name: sample[name] for name in counts}
    tolerance = 1e-4 if "record_merged" in warnings else 1e-6
    for expected in sample["samples"]:
        position = pytest.approx((expected["lat"], expected["lng"]), abs=tolerance)
        assert position in [(p.lat, p.lng) for p in places if p.title == expected["title"]]
