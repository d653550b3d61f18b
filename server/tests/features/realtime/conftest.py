import pytest

from tests.chat_support import open_chat


@pytest.fixture
async def chat_id(alice, bob):
    return await open_chat(alice, bob)
