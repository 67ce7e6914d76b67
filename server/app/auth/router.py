from http import HTTPStatus

from fastapi import APIRouter, Request

from app.auth import service
from app.auth.dependencies import CurrentIdentity
from app.auth.schemas import CodeReceipt, CodeRequestInput, CodeVerificationInput, SignInResult
from app.dependencies import RuntimeDep, TransactionDep

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code")
async def request_code(
    request: Request, runtime: RuntimeDep, code_request: CodeRequestInput
) -> CodeReceipt:
    # uvicorn takes the address from X-Forwarded-For only when the peer is a trusted proxy.
    client_address = request.client.host if request.client else "unknown"
    return await service.request_code(runtime, code_request, client_address)


@router.post("/auth/verify")
async def verify_code(runtime: RuntimeDep, verification: CodeVerificationInput) -> SignInResult:
    return await service.verify_code(runtime, verification)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(identity: CurrentIdentity, transaction: TransactionDep) -> None:
    service.sign_out(transaction, identity)
