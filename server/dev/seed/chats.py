from datetime import timedelta
from uuid import uuid4

from dev.seed.context import SeedContext
from hereabouts.features.chats.schemas import MessageCreation
from hereabouts.features.chats.service import (
    create_message,
    get_or_create_direct_chat,
    mark_chat_read,
)
from hereabouts.models.places import Category

# By the username that `sam` talks to: (minutes ago, sender, text or the category of a place).
CONVERSATIONS: dict[str, list[tuple[int, str, str | Category]]] = {
    "marco": [
        (1_560, "marco", "You took my area by the river. I noticed."),
        (1_552, "sam", "Only by four points"),
        (26, "marco", "Free after five? I want to walk somewhere new."),
        (19, "sam", "Yes! Have you seen this one?"),
        (18, "sam", Category.VIEWPOINT),
        (6, "marco", "That light. Sold."),
        (5, "marco", "I’ll bring gelato 🍨"),
    ],
    "giulia": [
        (200, "sam", "Where was that coffee you mentioned?"),
        (95, "giulia", "Go before ten, it fills up"),
        (94, "giulia", Category.CAFE),
    ],
    "noor": [
        (1_700, "noor", "I need a quiet table for the whole afternoon. Ideas?"),
        (1_690, "sam", Category.STUDY),
        (1_500, "noor", "Perfect, I finished the chapter"),
        (1_495, "sam", "Told you!"),
    ],
    "yuki": [
        (5_800, "yuki", Category.NATURE),
        (5_799, "yuki", "Picnic here when it gets warmer?"),
        (5_700, "sam", "Count me in"),
    ],
    "priya": [(310, "priya", "Hi! I just moved here and love your places. Any tip for Sunday?")],
}


async def seed_chats(context: SeedContext) -> None:
    session, sam_id = context.session, context.users["sam"].id
    for username, lines in CONVERSATIONS.items():
        chat_id = await get_or_create_direct_chat(
            session, viewer_id=sam_id, peer_id=context.users[username].id, now=context.now
        )
        for age_min, sender_name, content in lines:
            sender_id = context.users[sender_name].id
            receipt = await create_message(
                session,
                sender_id=sender_id,
                chat_id=chat_id,
                creation=build_message(context, content),
                now=context.now - timedelta(minutes=age_min),
            )
            await mark_chat_read(
                session, viewer_id=sender_id, chat_id=chat_id, sequence=receipt.sequence
            )


def build_message(context: SeedContext, content: str | Category) -> MessageCreation:
    if not isinstance(content, Category):
        return MessageCreation(client_message_id=uuid4(), text=content)
    place = next(place for place in context.places if place.category == content)
    return MessageCreation(client_message_id=uuid4(), place_id=place.id)
