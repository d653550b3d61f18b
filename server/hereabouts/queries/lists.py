"""Who may see a list. Its chat and its plan have the same audience."""

from sqlalchemy import ColumnElement, Select, exists, or_, select

from hereabouts.models.chats import Chat, ChatMember
from hereabouts.models.lists import ListMember, SharedList
from hereabouts.models.plans import Plan
from hereabouts.queries.visibility import ViewerId, is_not_blocked

# For a statement that joins `Chat` and `ChatMember`.
HAS_CHAT_ACCESS = or_(
    Chat.list_id.is_(None),
    exists()
    .where(SharedList.id == Chat.list_id, is_not_blocked(ChatMember.user_id, SharedList.owner_id))
    .correlate(Chat, ChatMember),
)


def select_visible_lists(viewer_id: ViewerId) -> Select[SharedList]:
    """A block between a member and the owner hides the list from that member."""
    return (
        select(SharedList)
        .join(ListMember)
        .where(ListMember.user_id == viewer_id, is_not_blocked(viewer_id, SharedList.owner_id))
    )


def is_plan_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    list_ids = select_visible_lists(viewer_id).with_only_columns(SharedList.id).correlate(None)
    return or_(Plan.user_id == viewer_id, Plan.list_id.in_(list_ids))
