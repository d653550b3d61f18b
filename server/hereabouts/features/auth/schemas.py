from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from hereabouts.core.limits import MAX_EMAIL_LENGTH
from hereabouts.core.schemas import ApiModel, Text
from hereabouts.models.users import OnboardingStep
from hereabouts.queries.summaries import UserSummary


def normalize_email(email: str) -> str:
    address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return str(address.ascii_email).lower()


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


Email = Annotated[Text, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[Text, Field(max_length=32), AfterValidator(remove_whitespace)]


class Account(UserSummary):
    """A user as they see themselves. No other response holds an email address."""

    email: str
    is_premium: bool
    is_findable_by_contacts: bool
    has_followed_only_messages: bool
    onboarding_step: OnboardingStep
    created_at: datetime


class SignInResult(ApiModel):
    token: str
    user: Account


class Viewer(ApiModel):
    id: UUID
    session_id: UUID
