from dataclasses import replace

import pytest

from dev.fakes import FakePushGateway
from tests.features.notifications.support import report_device


@pytest.fixture
def gateway():
    return FakePushGateway()


@pytest.fixture
def context(app, gateway):
    context = app.state.context
    app.state.context = replace(context, gateways=replace(context.gateways, push=gateway))
    return app.state.context


@pytest.fixture
async def registered_device(context, alice):
    await report_device(alice)
