from typing import Annotated
from uuid import UUID

from pydantic import Field

from hereabouts.core.limits import MAX_REPORT_COMMENT_LENGTH
from hereabouts.core.schemas import ApiModel, Text
from hereabouts.models.moderation import ReportReason, ReportTargetType


class ReportCreation(ApiModel):
    target_type: ReportTargetType
    # For a photo, its key.
    target_id: UUID
    reason: ReportReason
    comment: Annotated[Text, Field(max_length=MAX_REPORT_COMMENT_LENGTH)] | None = None
