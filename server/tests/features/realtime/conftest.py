import pytest

from tests.chat_support import open_accepted_chat


@pytest.fixture
async def chat_id(alice, bob):
    return await open_accepted_chat(alice, bob)
