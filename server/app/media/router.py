from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.responses import FileResponse

from app.auth.dependencies import BearerToken
from app.dependencies import RuntimeDep, TransactionDep
from app.media.formats import get_max_megabytes
from app.media.models import MediaPurpose
from app.media.multipart import OPENAPI_REQUEST_BODY, receive_file
from app.media.responses import build_file_response
from app.media.schemas import DownloadQuery, MediaView
from app.media.service import authorize_download
from app.media.storage import translate_disk_full_error
from app.media.uploads import authorize_upload, store_upload

UPLOAD_PATH = "/media"

router = APIRouter(tags=["media"])


@router.post(UPLOAD_PATH, openapi_extra={"requestBody": OPENAPI_REQUEST_BODY})
async def upload_media(
    token: BearerToken, runtime: RuntimeDep, request: Request, purpose: MediaPurpose
) -> MediaView:
    owner_id = await runtime.run_transaction(authorize_upload, token)
    with translate_disk_full_error():
        async with receive_file(request, get_max_megabytes(purpose)) as upload:
            file_name = upload.filename or ""
            return await store_upload(runtime, owner_id, purpose, upload.file, file_name)


@router.get("/media/{key}", response_class=FileResponse)
def download_media(
    transaction: TransactionDep, key: str, query: Annotated[DownloadQuery, Query()]
) -> FileResponse:
    """Serve the `url` or `thumbnailUrl` of a `MediaView`. Supports Range requests."""
    file = authorize_download(transaction, key, query)
    return build_file_response(transaction.runtime.settings.media_directory, file, query.variant)
