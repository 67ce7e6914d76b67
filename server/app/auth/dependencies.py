"""FastAPI dependencies that identify and authorise the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.sessions import Identity, authenticate_token
from app.dependencies import TransactionDep
from app.errors import ForbiddenError, UnauthenticatedError
from app.users.models import Role, User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_identity(token: BearerToken, transaction: TransactionDep) -> Identity:
    return authenticate_token(transaction, token)


CurrentIdentity = Annotated[Identity, Depends(get_current_identity)]


async def get_current_user(identity: CurrentIdentity) -> User:
    return identity.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(user: User, role: Role) -> User:
    if user.role != role:
        raise ForbiddenError(f"route requires role={role}, but the caller has role={user.role}")
    return user


async def get_current_admin(user: CurrentUser) -> User:
    return require_role(user, Role.ADMIN)


CurrentAdmin = Annotated[User, Depends(get_current_admin)]
