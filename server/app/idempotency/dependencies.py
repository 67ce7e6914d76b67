from typing import Annotated

from fastapi import Depends, Request

from app.auth.dependencies import CurrentUser
from app.dependencies import IDEMPOTENCY_KEY_HEADER, IdempotencyKeyHeader, TransactionDep
from app.digests import calculate_digest
from app.idempotency.models import RequestKey


async def build_request_key(
    request: Request,
    user: CurrentUser,
    transaction: TransactionDep,
    idempotency_key: IdempotencyKeyHeader,
) -> RequestKey:
    body = await request.body()
    digest = calculate_digest(transaction, "idempotency", f"{request.url.path}:{body.hex()}")
    return RequestKey(user_id=user.id, idempotency_key=idempotency_key, request_digest=digest)


async def build_optional_request_key(
    request: Request,
    user: CurrentUser,
    transaction: TransactionDep,
    idempotency_key: Annotated[str | None, IDEMPOTENCY_KEY_HEADER] = None,
) -> RequestKey | None:
    if idempotency_key is None:
        return None
    return await build_request_key(request, user, transaction, idempotency_key)


RequiredRequestKey = Annotated[RequestKey, Depends(build_request_key)]
OptionalRequestKey = Annotated[RequestKey | None, Depends(build_optional_request_key)]
