import pytest

from hereabouts.features.dependencies import create_context


@pytest.fixture
async def use_database(app):
    """Points the app at another address for the rest of the test."""
    original_context = app.state.context

    def set_database_url(database_url):
        settings = original_context.settings.model_copy(update={"database_url": database_url})
        app.state.context = create_context(settings, original_context.gateways)
        return app.state.context

    yield set_database_url
    await app.state.context.close_connections()
    app.state.context = original_context
