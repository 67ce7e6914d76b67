from sqlmodel import select

from app.translation.models import CachedTranslation
from app.translation.service import load_translation
from app.users.service import get_user
from tests.helpers import run_transaction, select_rows


def add_thai_translation(integrations, thai_text, translated_text, target_language="en"):
    integrations.translator.add_translation(
        thai_text,
        source_language="th",
        target_language=target_language,
        translated_text=translated_text,
    )


def read_translation(client, reader, text, author):
    """Return what a response would hold, after finishing the translation that it started."""

    def load_for_reader(transaction):
        return load_translation(transaction, get_user(transaction, reader.id), text, author.id)

    return run_transaction(client, load_for_reader).model_dump()


def retry_translation(client, user, translation_id):
    return client.post(f"/translations/{translation_id}/retry", headers=user.headers)


def list_cached_texts(client):
    return select_rows(client, select(CachedTranslation.text))
