from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.addresses import service
from app.addresses.models import SavedAddress
from app.addresses.schemas import SavedAddressInput, SavedAddressItem
from app.auth.dependencies import CurrentUser
from app.dependencies import TransactionDep
from app.idempotency.dependencies import OptionalRequestKey
from app.idempotency.service import create_once
from app.pagination import Page

router = APIRouter(tags=["addresses"])

AddressIdPath = Annotated[str, Path(alias="addressId")]


@router.get("/me/addresses")
def list_saved_addresses(user: CurrentUser, transaction: TransactionDep) -> Page[SavedAddressItem]:
    """Every address fits on the first page."""
    return Page(items=service.list_saved_addresses(transaction, user.id), next_cursor=None)


@router.post("/me/addresses", status_code=HTTPStatus.CREATED)
def create_saved_address(
    user: CurrentUser,
    transaction: TransactionDep,
    address_input: SavedAddressInput,
    request_key: OptionalRequestKey,
) -> SavedAddressItem:
    create_address = partial(service.create_saved_address, transaction, user.id, address_input)
    address = create_once(transaction, request_key, SavedAddress, create_address)
    return SavedAddressItem.model_validate(address)


@router.put("/me/addresses/{addressId}")
def update_saved_address(
    user: CurrentUser,
    transaction: TransactionDep,
    address_id: AddressIdPath,
    address_input: SavedAddressInput,
) -> SavedAddressItem:
    return service.update_saved_address(transaction, user.id, address_id, address_input)


@router.delete("/me/addresses/{addressId}", status_code=HTTPStatus.NO_CONTENT)
def delete_saved_address(
    user: CurrentUser, transaction: TransactionDep, address_id: AddressIdPath
) -> None:
    service.delete_saved_address(transaction, user.id, address_id)
