from enum import StrEnum

from hereabouts.core.pagination import PageRequest
from hereabouts.core.schemas import ApiModel


class SaveResult(ApiModel):
    # True once per account.
    is_first_save: bool


class MyMapSection(StrEnum):
    SAVED = "saved"
    BEEN = "been"
    PRIVATE = "private"


class MyMapRequest(PageRequest):
    section: MyMapSection
