from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from app.core.database import build_driver_url
from dev.databases import create_alembic_config, create_temporary_database


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
