"""Alembic's environment. It migrates the database that DATABASE_URL names."""

import os
from importlib import import_module
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlmodel import AutoString, SQLModel, create_engine

from app.database import PreciseDateTime


def render_column_type(
    kind: str, item: object, autogen_context: AutogenContext
) -> str | Literal[False]:
    """Render plain SQLAlchemy types, so that no migration depends on application code."""
    if isinstance(item, PreciseDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, AutoString):
        return f"sa.String(length={item.length or item.mysql_default_length})"
    return False


def run_migrations() -> None:
    import_module("app.registry")
    database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
    if not database_url:
        raise SystemExit(
            "DATABASE_URL is not set; expected mysql+pymysql://USER:PASSWORD@HOST/NAME"
        )
    # The application's engine has a timeout that altering a large table would exceed.
    engine = create_engine(database_url)
    with engine.connect() as connection:
        context.configure(
            connection=connection, target_metadata=SQLModel.metadata, render_item=render_column_type
        )
        with context.begin_transaction():
            context.run_migrations()
    engine.dispose()


run_migrations()
