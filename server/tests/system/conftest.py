from dataclasses import replace

import pytest

from dev.fakes import FakePushGateway
from tests.system.scenario import FAKE_STORE, create_scenario


@pytest.fixture
def context(app):
    context = app.state.context
    app.state.context = replace(
        context,
        settings=FAKE_STORE.configure_settings(context.settings),
        gateways=replace(context.gateways, push=FakePushGateway()),
    )
    return app.state.context


@pytest.fixture
async def scenario(context, create_user):
    return await create_scenario(context, create_user)
