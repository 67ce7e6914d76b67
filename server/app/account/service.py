from app.account.schemas import AccountInput
from app.admin.name_changes import queue_name_change
from app.contacts.service import mark_contacts_affected
from app.media.service import replace_avatar
from app.transaction import Transaction
from app.users.models import User
from app.users.schemas import UserAccount
from app.users.service import lock_users


def update_account(transaction: Transaction, user: User, changes: AccountInput) -> UserAccount:
    lock_users(transaction, user.id)
    if changes.name is not None and changes.name != user.name:
        user.name = changes.name
        queue_name_change(transaction, user)
        mark_contacts_affected(transaction, user.id)
    if changes.language is not None and changes.language != user.language:
        user.language = changes.language
        mark_contacts_affected(transaction, user.id)
    if changes.accepted_terms_version not in (None, user.accepted_terms_version):
        user.accepted_terms_version = changes.accepted_terms_version
        user.terms_accepted_at = transaction.now
    return UserAccount.model_validate(user)


def update_avatar(transaction: Transaction, user: User, file_key: str | None) -> UserAccount:
    lock_users(transaction, user.id)
    replace_avatar(transaction, user, file_key)
    mark_contacts_affected(transaction, user.id)
    return UserAccount.model_validate(user)
