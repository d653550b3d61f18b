"""Recognizes a spreadsheet's totals and averages. "Total" is also the name of a fuel station."""

import math
import re
from collections.abc import Sequence

from hereabouts.core.text import normalize_text
from hereabouts.features.imports.parsers.records import Coordinates, SourceRecord

LABELS = (
    "total, totals, grand total, subtotal, sub total, sum, count, average, summe, zwischensumme, "
    "gesamt, gesamtsumme, ergebnis, mittelwert, somme, sous-total, total général, moyenne, suma, "
    "promedio, totale, somma, soma, totaal, 合計, 合计, 总计, 小計, 합계, итого, всего"
)
LABEL_PATTERN = re.compile(
    f"(?:{'|'.join(map(normalize_text, LABELS.split(',')))})(?: [0-9]+)*(?: places)?"
)
MAX_LABEL_LENGTH = 40
# A sum may be rounded to two decimals. A mean lies among real places, so it must match to 10 m.
SUM_TOLERANCE_DEGREES = 0.01
MEAN_TOLERANCE_DEGREES = 0.0001


def has_summary_label(row: Sequence[str]) -> bool:
    label = next(filter(None, row), "")
    return len(label) <= MAX_LABEL_LENGTH and bool(LABEL_PATTERN.fullmatch(normalize_text(label)))


class PositionTotals:
    """The running sums of the latitude and longitude columns."""

    def __init__(self) -> None:
        self.count = 0
        self.sums = Coordinates(0, 0)

    def add_position(self, position: Coordinates | None) -> None:
        if position:
            self.count += 1
            self.sums = Coordinates(self.sums.lat + position.lat, self.sums.lng + position.lng)

    def is_aggregate(self, position: Coordinates) -> bool:
        """Whether `position` is the sum, the mean or the count of at least two rows above it."""
        if self.count < 2:
            return False
        mean = (self.sums.lat / self.count, self.sums.lng / self.count)
        return (
            math.dist(position, self.sums) <= SUM_TOLERANCE_DEGREES
            or math.dist(position, mean) <= MEAN_TOLERANCE_DEGREES
            or position == (self.count, self.count)
        )

    def is_summary(self, record: SourceRecord) -> bool:
        """A row with a summary's label is a place if it has an address or a position of its own."""
        if any(map(str.isalpha, record.address)):
            return False
        return record.position is None or self.is_aggregate(record.position)
