"""Creates, migrates and drops development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/umbral_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database at `database_url` if it is missing, and apply all migrations."""
    with suppress(psycopg.errors.DuplicateDatabase):
        execute_on_server(
            database_url, sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        )
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the development server, then drop it."""
    database_url = _replace_database_name(get_dev_database_url(), f"umbral_test_{uuid4().hex}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        execute_on_server(database_url, sql.SQL("DROP DATABASE {} WITH (FORCE)"))


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run `statement` from the maintenance database, with the URL's database name for `{}`."""
    name = sql.Identifier(make_url(database_url).database or "")
    maintenance_url = _replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement.format(name))
