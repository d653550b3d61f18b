from dataclasses import replace

import pytest

from dev.fakes import FakePushGateway


@pytest.fixture
def gateway():
    return FakePushGateway()


@pytest.fixture
def context(app, gateway):
    context = app.state.context
    app.state.context = replace(context, gateways=replace(context.gateways, push=gateway))
    return app.state.context
