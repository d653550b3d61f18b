from dataclasses import replace

import pytest

from hereabouts.core.database import create_database_engine, create_session_factory


@pytest.fixture
async def use_database(app):
    """Points the app at another address for the rest of the test."""
    original_context = app.state.context

    def set_database_url(database_url):
        settings = original_context.settings.model_copy(update={"database_url": database_url})
        engine = create_database_engine(settings)
        app.state.context = replace(
            original_context,
            settings=settings,
            engine=engine,
            session_factory=create_session_factory(engine),
        )
        return app.state.context

    yield set_database_url
    await app.state.context.engine.dispose()
    app.state.context = original_context
