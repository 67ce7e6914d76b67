"""Fills an empty database."""

from datetime import datetime

from sqlmodel import Session

from app.config import Settings
from app.database import create_database_engine
from app.languages import Language
from app.users.models import Role, User
from dev.logins import TEST_LOGINS


async def seed_database(settings: Settings, now: datetime) -> None:
    engine = create_database_engine(settings.database_url.get_secret_value(), pool_size=1)
    with Session(engine) as session:
        for email, name, role in zip(TEST_LOGINS, ["Hana", "Anan K.", "Nok"], Role, strict=True):
            session.add(
                User(email=email, name=name, role=role, language=Language.ENGLISH, created_at=now)
            )
        session.commit()
    engine.dispose()
