"""Turns one group of e-mails off through a signed link, with no sign-in."""

import hmac
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from app.dependencies import TransactionDep, UserIdPath
from app.errors import NotFoundError
from app.notifications.kinds import NotificationGroup
from app.notifications.links import calculate_unsubscribe_signature
from app.notifications.preferences import list_disabled_groups, set_group_enabled
from app.users.models import User
from app.users.service import get_user
from app.web.responses import render_page

router = APIRouter(prefix="/unsubscribe/{userId}/{group}/{signature}")


def get_subscriber(
    transaction: TransactionDep, user_id: UserIdPath, group: NotificationGroup, signature: str
) -> User:
    expected_signature = calculate_unsubscribe_signature(transaction, user_id, group)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise NotFoundError("signature does not match userId and group")
    return get_user(transaction, user_id)


Subscriber = Annotated[User, Depends(get_subscriber)]


@router.get("")
def get_unsubscribe_page(
    transaction: TransactionDep, user: Subscriber, group: NotificationGroup
) -> HTMLResponse:
    """A GET changes nothing, because mail scanners follow every link."""
    is_disabled = group in list_disabled_groups(transaction, user.id)
    is_subscribed = user.deleted_at is None and not is_disabled
    return render_page("unsubscribe", user.language, group=group, is_subscribed=is_subscribed)


@router.post("")
def unsubscribe_from_group(
    transaction: TransactionDep, user: Subscriber, group: NotificationGroup
) -> HTMLResponse:
    if user.deleted_at is None:
        set_group_enabled(transaction, user.id, group, is_enabled=False)
    return render_page("unsubscribe", user.language, group=group, is_subscribed=False)
