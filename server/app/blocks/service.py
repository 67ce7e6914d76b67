from sqlmodel import col, delete, select

from app.blocks.errors import UserBlockedError
from app.blocks.models import Block, RetainedBlock
from app.errors import InvalidInputError
from app.pagination import Page, PageOrder, fetch_page
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserSummary
from app.users.service import get_user, load_user_summaries, lock_users

NEWEST_FIRST = PageOrder(col(Block.created_at), col(Block.blocked_id), descending=True)


def block_user(transaction: Transaction, blocker: User, blocked_id: str) -> None:
    blocked_user = get_user(transaction, blocked_id)
    if blocked_user.id == blocker.id:
        raise InvalidInputError(f"user_id={blocked_user.id} is the caller")
    lock_users(transaction, blocker.id, blocked_user.id)
    insert_block(transaction, blocker.id, blocked_user.id)


def insert_block(transaction: Transaction, blocker_id: str, blocked_id: str) -> None:
    if transaction.session.get(Block, (blocker_id, blocked_id)) is None:
        transaction.session.add(
            Block(blocker_id=blocker_id, blocked_id=blocked_id, created_at=transaction.now)
        )


def unblock_user(transaction: Transaction, blocker: User, blocked_id: str) -> None:
    lock_users(transaction, blocker.id, blocked_id)
    block = transaction.session.get(Block, (blocker.id, blocked_id))
    if block is not None:
        transaction.session.delete(block)
        transaction.session.exec(
            delete(RetainedBlock).filter_by(blocker_id=blocker.id, blocked_id=blocked_id)
        )


def list_blocked_users(
    transaction: Transaction, blocker: User, cursor: str | None
) -> Page[UserSummary]:
    statement = select(Block).where(Block.blocker_id == blocker.id)
    blocks, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)
    users = load_user_summaries(transaction, [block.blocked_id for block in blocks])
    return Page(items=[users[block.blocked_id] for block in blocks], next_cursor=next_cursor)


def list_blocker_ids(transaction: Transaction, user_id: str, other_user_id: str) -> list[str]:
    """Return the ids of those of the two users who have blocked the other."""
    user_ids = [user_id, other_user_id]
    statement = select(Block.blocker_id).where(
        col(Block.blocker_id).in_(user_ids), col(Block.blocked_id).in_(user_ids)
    )
    return list(transaction.session.exec(statement))


def ensure_not_blocked(transaction: Transaction, user_id: str, other_user_id: str) -> None:
    if list_blocker_ids(transaction, user_id, other_user_id):
        raise UserBlockedError(f"a block exists between user_id={user_id} and {other_user_id}")
