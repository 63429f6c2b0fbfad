"""Runs migrations on the URL in the `database_url` config attribute, or else on DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import app.factory  # noqa: F401 - imports every model, which fills Base.metadata
from app.core.database import Base, build_driver_url
from app.core.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
