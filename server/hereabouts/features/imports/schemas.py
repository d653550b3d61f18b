from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, TypeAdapter, model_validator

from hereabouts.core import limits
from hereabouts.core.pagination import Page
from hereabouts.core.schemas import (
    ApiModel,
    Latitude,
    Longitude,
    Position,
    Text,
    Timestamp,
)
from hereabouts.features.imports.parsers.records import (
    FINGERPRINT_PATTERN,
    ColumnRole,
    DateOrder,
    WarningCode,
)
from hereabouts.features.places.schemas import PlaceTitle, PrivateNoteText
from hereabouts.models.places import Category

FileName = Annotated[Text, Field(max_length=limits.MAX_FILE_NAME_LENGTH)]


class ParseOptions(ApiModel):
    # Replaces the part's own name, which React Native percent-encodes. A list is named by its file.
    file_name: FileName = ""
    column_roles: Annotated[list[ColumnRole], Field(max_length=limits.MAX_IMPORT_COLUMN_COUNT)] = []
    date_order: DateOrder | None = None


class ImportUpload(ParseOptions):
    file: UploadFile


class ImportCandidate(ApiModel):
    # Equal for the same place of the same source, also after the user renames or moves it.
    fingerprint: Annotated[str, Field(pattern=FINGERPRINT_PATTERN)]
    title: PlaceTitle | None
    lat: Latitude | None
    lng: Longitude | None
    # The position is only a starting point, often kilometers off.
    is_approximate: bool
    category: Category
    private_note: PrivateNoteText
    created_at: Timestamp | None

    @property
    def is_located(self) -> bool:
        return self.lat is not None and not self.is_approximate

    @property
    def exact_position(self) -> Position | None:
        if self.lat is None or self.lng is None or self.is_approximate:
            return None
        return Position(lat=self.lat, lng=self.lng)

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be null or both be set")
        if self.title is None and self.lat is None:
            raise ValueError("title is required when lat is null")
        return self


class PreviewPlace(ImportCandidate):
    city_name: str | None = None
    # Imported before, or among the viewer's own and saved places. An import skips it.
    is_duplicate: bool = False


class FileWarning(ApiModel):
    code: WarningCode
    count: int


class SpreadsheetColumn(ApiModel):
    name: str
    role: ColumnRole
    sample: str


class ParsedFile(ApiModel):
    places: list[PreviewPlace]
    warnings: list[FileWarning]
    # Empty unless the file is a spreadsheet.
    columns: list[SpreadsheetColumn]


class ParseRefusal(ApiModel):
    code: str
    detail: str


RESULT_ADAPTER: TypeAdapter[ParsedFile | ParseRefusal] = TypeAdapter(ParsedFile | ParseRefusal)


class ImportPreview(ParsedFile):
    # How many more places the account can import.
    remaining_count: int


class ImportCreation(ApiModel):
    id: UUID
    file_names: Annotated[
        list[FileName],
        Field(max_length=limits.MAX_IMPORT_FILE_COUNT),
    ]


class ImportBatch(ApiModel):
    places: Annotated[list[ImportCandidate], Field(max_length=limits.MAX_IMPORT_BATCH_SIZE)]


class ImportSummary(ApiModel):
    id: UUID
    file_names: list[str]
    created_at: datetime
    place_count: int
    unlocated_count: int


class UnlocatedPlaceSummary(ApiModel):
    id: UUID
    title: str
    # An approximate position to start from.
    lat: float | None
    lng: float | None
    category: Category
    private_note: str


class UnlocatedPlacePage(Page[UnlocatedPlaceSummary]):
    total_count: int


class PlaceLocation(Position):
    title: PlaceTitle
    category: Category
    private_note: PrivateNoteText
