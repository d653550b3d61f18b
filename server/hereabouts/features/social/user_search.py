from uuid import UUID

from sqlalchemy import Integer, case, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page
from hereabouts.core.text import split_words
from hereabouts.features.social.list_items import fetch_user_page
from hereabouts.features.social.schemas import UserListItem, UserSearch
from hereabouts.models.users import User

# Sorts after every character that a username may hold.
USERNAME_UPPER_BOUND = "{"
# A one-letter prefix matches too many display names to sort.
MIN_NAME_TEXT_LENGTH = 2


async def search_users(
    session: AsyncSession, *, viewer_id: UUID, search: UserSearch
) -> Page[UserListItem]:
    """Matches usernames by prefix, then display names by a prefix of each word."""
    text = search.username
    if not text:
        return Page(items=[], next_cursor=None)
    has_username = (User.username >= text) & (User.username < text + USERNAME_UPPER_BOUND)
    words = split_words(text)
    # Text with an underscore is matched against usernames only.
    is_name = (
        words and "_" not in text and (len(text) >= MIN_NAME_TEXT_LENGTH or not text.isascii())
    )
    has_name = User.name_prefixes.contains(words) if is_name else false()
    return await fetch_user_page(
        session,
        select(User.id).where(has_username | has_name, User.id != viewer_id),
        viewer_id=viewer_id,
        sort_keys=[case((has_username, 0), else_=1).cast(Integer), User.username],
        page=search,
        is_descending=False,
    )


async def index_display_names(session: AsyncSession) -> None:
    """Fills `name_prefixes` where an earlier version stored the display name."""
    users = await session.scalars(
        select(User)
        .where(User.name_prefixes.is_(None), User.display_name != User.username.collate("default"))
        .with_for_update(key_share=True)
    )
    for user in users:
        user.index_display_name("display_name", user.display_name)
