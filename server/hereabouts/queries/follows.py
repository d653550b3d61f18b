from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, true
from sqlalchemy.orm import InstrumentedAttribute, aliased

from hereabouts.models.social import Follow
from hereabouts.queries.arrays import is_in_subquery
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


def select_scope_user_ids(viewer_id: ViewerId, scope: OwnerScope) -> Select[UUID]:
    """For a `scope` other than `ALL`."""
    return (select_friend_ids if scope == OwnerScope.FRIENDS else select_followee_ids)(viewer_id)


def is_user_in_scope(
    viewer_id: ViewerId, scope: OwnerScope, user_id: InstrumentedAttribute[Any]
) -> ColumnElement[bool]:
    if scope == OwnerScope.ALL:
        return true()
    return is_in_subquery(user_id, select_scope_user_ids(viewer_id, scope))
