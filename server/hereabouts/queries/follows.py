from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from hereabouts.models.social import Follow
from hereabouts.queries.visibility import ViewerId

ReverseFollow = aliased(Follow)


class OwnerScope(StrEnum):
    ALL = "all"
    FOLLOWING = "following"
    FRIENDS = "friends"


def select_followee_ids(user_id: ViewerId) -> Select[UUID]:
    return select(Follow.followee_id).where(Follow.follower_id == user_id)


def select_friend_ids(user_id: ViewerId) -> Select[UUID]:
    """Friends are users who follow each other."""
    return select_followee_ids(user_id).join(
        ReverseFollow,
        (ReverseFollow.follower_id == Follow.followee_id) & (ReverseFollow.followee_id == user_id),
    )
