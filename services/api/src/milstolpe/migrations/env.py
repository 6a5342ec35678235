"""The script that Alembic executes for each of its commands."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import milstolpe.app  # noqa: F401  # Registers every module's tables in Base.metadata.
from milstolpe.core.commands import load_settings
from milstolpe.core.engines import build_engine_url
from milstolpe.core.models import Base
from milstolpe.core.settings import DatabaseSettings
from milstolpe.migrations.rendering import render_column_type

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_column_type)
    with context.begin_transaction():
        context.run_migrations()
