"""The routes behind the app's test-login picker."""

from fastapi import APIRouter, Depends, Request
from sqlmodel import col, select

from app.auth.schemas import SignInResult
from app.auth.sessions import issue_token
from app.dependencies import TransactionDep
from app.errors import NotFoundError
from app.schemas import ApiModel
from app.transaction import Transaction
from app.users.models import Role, User
from app.users.schemas import UserAccount
from dev.fakes import CodeLog, SentCode
from dev.local_requests import is_local_request, require_local_request
from dev.logins import TEST_LOGINS

router = APIRouter(prefix="/dev", include_in_schema=False)


class LoginInput(ApiModel):
    identifier: str


class Login(LoginInput):
    name: str
    role: Role
    avatar_url: str | None
    requires_code: bool


def load_login_users(transaction: Transaction) -> dict[str, User]:
    """Return the test logins that exist, by identifier, in the order of `TEST_LOGINS`."""
    statement = select(User).where(col(User.email).in_(TEST_LOGINS))
    users = {user.email: user for user in transaction.session.exec(statement)}
    return {identifier: users[identifier] for identifier in TEST_LOGINS if identifier in users}


@router.get("/logins")
def list_logins(request: Request, transaction: TransactionDep) -> list[Login]:
    return [
        Login(
            identifier=identifier,
            name=user.name,
            role=user.role,
            avatar_url=user.avatar_url,
            requires_code=not is_local_request(request),
        )
        for identifier, user in load_login_users(transaction).items()
    ]


@router.post("/logins", dependencies=[Depends(require_local_request)])
def create_login_session(transaction: TransactionDep, body: LoginInput) -> SignInResult:
    user = load_login_users(transaction).get(body.identifier)
    if user is None:
        raise NotFoundError(f"identifier={body.identifier!r} is not a test login")
    token = issue_token(transaction, user.id)
    return SignInResult(token=token, user=UserAccount.model_validate(user))


@router.get("/last-code", dependencies=[Depends(require_local_request)])
def get_last_code(request: Request) -> SentCode | None:
    code_log: CodeLog = request.app.state.code_log
    return code_log.last_code
