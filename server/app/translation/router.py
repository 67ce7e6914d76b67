from typing import Annotated

from fastapi import APIRouter, Path

from app.auth.dependencies import BearerToken
from app.auth.sessions import authenticate_token
from app.dependencies import RuntimeDep
from app.translation import service
from app.translation.schemas import TextTranslation

router = APIRouter(tags=["translation"])

TranslationIdPath = Annotated[str, Path(alias="translationId")]


@router.post("/translations/{translationId}/retry")
async def retry_translation(
    token: BearerToken, runtime: RuntimeDep, translation_id: TranslationIdPath
) -> TextTranslation:
    """Answers when the translator has, so `state` is never `pending`."""
    # `CurrentUser` would hold a database connection during the translator's call.
    await runtime.run_transaction(authenticate_token, token)
    return await service.retry_translation(runtime, translation_id)
