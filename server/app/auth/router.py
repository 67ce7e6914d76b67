from http import HTTPStatus

from fastapi import APIRouter

from app.auth.dependencies import CurrentIdentity
from app.auth.sessions import revoke_session
from app.dependencies import TransactionDep

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(identity: CurrentIdentity, transaction: TransactionDep) -> None:
    revoke_session(transaction, identity.auth_session)
