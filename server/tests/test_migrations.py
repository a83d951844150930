from alembic import command

from lampstand.migration import create_alembic_config


def test_migrations_build_the_schema_that_the_models_describe(client):
    config = create_alembic_config(client.app.state.settings.database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]
