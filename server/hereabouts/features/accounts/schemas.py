from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from hereabouts.core.limits import MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH
from hereabouts.core.schemas import ApiModel
from hereabouts.models.users import OnboardingStep


def normalize_username(value: object) -> object:
    return value.strip().removeprefix("@").lower() if isinstance(value, str) else value


class UsernameUpdate(ApiModel):
    username: Annotated[
        str,
        StringConstraints(
            pattern=r"^[a-z0-9_]+$", min_length=MIN_USERNAME_LENGTH, max_length=MAX_USERNAME_LENGTH
        ),
        BeforeValidator(normalize_username),
    ]


class OnboardingUpdate(ApiModel):
    step: OnboardingStep
