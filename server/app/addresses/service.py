from sqlmodel import col, select

from app.addresses.errors import SavedAddressLimitError
from app.addresses.models import SavedAddress
from app.addresses.schemas import SavedAddressInput, SavedAddressItem
from app.errors import NotFoundError
from app.transaction import Transaction
from app.users.service import lock_users

MAX_SAVED_ADDRESS_COUNT = 20


def list_saved_addresses(transaction: Transaction, user_id: str) -> list[SavedAddressItem]:
    addresses = transaction.session.exec(
        select(SavedAddress).where(SavedAddress.user_id == user_id).order_by(col(SavedAddress.id))
    )
    return [SavedAddressItem.model_validate(address) for address in addresses]


def create_saved_address(
    transaction: Transaction, user_id: str, address_input: SavedAddressInput
) -> SavedAddress:
    lock_users(transaction, user_id)
    if len(list_saved_addresses(transaction, user_id)) >= MAX_SAVED_ADDRESS_COUNT:
        raise SavedAddressLimitError(
            f"user_id={user_id} has reached MAX_SAVED_ADDRESS_COUNT={MAX_SAVED_ADDRESS_COUNT}"
        )
    address = SavedAddress(user_id=user_id, **address_input.model_dump(by_alias=False))
    transaction.session.add(address)
    return address


def update_saved_address(
    transaction: Transaction, user_id: str, address_id: str, address_input: SavedAddressInput
) -> SavedAddressItem:
    address = lock_saved_address(transaction, user_id, address_id)
    address.sqlmodel_update(address_input.model_dump(by_alias=False))
    return SavedAddressItem.model_validate(address)


def delete_saved_address(transaction: Transaction, user_id: str, address_id: str) -> None:
    transaction.session.delete(lock_saved_address(transaction, user_id, address_id))


def lock_saved_address(transaction: Transaction, user_id: str, address_id: str) -> SavedAddress:
    lock_users(transaction, user_id)
    address = transaction.session.get(SavedAddress, address_id)
    if address is None or address.user_id != user_id:
        raise NotFoundError(f"address_id={address_id!r} is not one of the caller's addresses")
    return address
