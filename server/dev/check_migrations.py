"""Runs `alembic check` on a temporary database: it fails if the models need a new migration."""

from alembic import command

from dev.databases import create_alembic_config, create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        command.check(create_alembic_config(database_url))
