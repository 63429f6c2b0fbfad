from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.core.database import Base, build_driver_url
from dev.databases import create_alembic_config, create_temporary_database


def open_connection(database_url):
    return create_engine(build_driver_url(database_url), poolclass=NullPool).connect()


def test_migrations_match_the_models(database_url):
    with open_connection(database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        with open_connection(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
