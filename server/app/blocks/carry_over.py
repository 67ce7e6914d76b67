"""Moves blocks with an identifier, so that a new account does not end them."""

from collections.abc import Sequence

from sqlmodel import delete, select

from app.blocks.models import Block, RetainedBlock
from app.blocks.service import insert_block
from app.digests import calculate_digest
from app.transaction import Transaction
from app.users.models import User
from app.users.service import lock_users

DIGEST_PURPOSE = "blocked_identifier"


def retain_blocks(transaction: Transaction, user: User, identifier: str) -> None:
    """Keep the blocks on the locked `user` under a normalised identifier that they are losing."""
    digest = calculate_digest(transaction, DIGEST_PURPOSE, identifier)
    statement = select(Block.blocker_id).filter_by(blocked_id=user.id)
    for blocker_id in transaction.session.exec(statement).all():
        transaction.session.merge(
            RetainedBlock(identifier_digest=digest, blocker_id=blocker_id, blocked_id=user.id)
        )


def list_retained_blocker_ids(transaction: Transaction, identifier: str) -> Sequence[str]:
    """Return the users whom `restore_blocks` locks, so that a caller can lock them in id order."""
    digest = calculate_digest(transaction, DIGEST_PURPOSE, identifier)
    statement = select(RetainedBlock.blocker_id).filter_by(identifier_digest=digest)
    return transaction.session.exec(statement).all()


def restore_blocks(transaction: Transaction, user: User, identifier: str) -> None:
    """Apply to the locked `user` the blocks retained under a normalised identifier they gain."""
    blocker_ids = list_retained_blocker_ids(transaction, identifier)
    if not blocker_ids:
        return
    for blocker in lock_users(transaction, *(set(blocker_ids) - {user.id})).values():
        if blocker.deleted_at is None:
            insert_block(transaction, blocker.id, user.id)
    digest = calculate_digest(transaction, DIGEST_PURPOSE, identifier)
    transaction.session.exec(delete(RetainedBlock).filter_by(identifier_digest=digest))
