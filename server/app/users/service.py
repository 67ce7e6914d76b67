from collections.abc import Iterable

from sqlmodel import and_, col, select

from app.errors import NotFoundError, UnauthenticatedError
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserSummary

IS_ACTIVE = and_(col(User.suspended_at).is_(None), col(User.deleted_at).is_(None))


def get_user(transaction: Transaction, user_id: str) -> User:
    user = transaction.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user_id={user_id!r} does not exist")
    return user


def lock_users(transaction: Transaction, *user_ids: str) -> dict[str, User]:
    """Serialise the mutations that affect these users, until the transaction ends.

    Pass every affected user in the first call: locking in id order prevents deadlocks. Other rows
    that were loaded before the lock are stale and must be refreshed.
    """
    users = transaction.session.exec(
        select(User)
        .where(col(User.id).in_(user_ids))
        .order_by(col(User.id))
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()
    transaction.locked_rows.extend(users)
    users_by_id = {user.id: user for user in users}
    transaction.affected_user_ids.update(users_by_id)
    caller_id = transaction.caller_id
    if caller_id in users_by_id and not users_by_id[caller_id].is_active:
        raise UnauthenticatedError(f"{caller_id=} was suspended or deleted before the lock")
    return users_by_id


def load_user_summaries(
    transaction: Transaction, user_ids: Iterable[str]
) -> dict[str, UserSummary]:
    rows = transaction.session.exec(
        select(User.id, User.name, User.avatar_url).where(col(User.id).in_(set(user_ids)))
    )
    return {
        user_id: UserSummary(id=user_id, name=name, avatar_url=avatar_url)
        for user_id, name, avatar_url in rows
    }
