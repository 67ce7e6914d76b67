"""Asks the provider for transfers. No database connection is held while it answers."""

from collections.abc import Mapping

import anyio
import structlog
from sqlmodel import col, select

from app.auth.sessions import authenticate_token
from app.integrations.protocols import BankTransfer, IntegrationError
from app.ledger.models import ReceivedTransfer
from app.payments.providers import find_status_provider
from app.payments.references import normalize_reference
from app.payments.schemas import PaymentDetail
from app.payments.transfers import receive_transfer
from app.payments.views import get_payment_detail
from app.runtime import Runtime
from app.transaction import Transaction

logger = structlog.get_logger()

PROVIDER_TIMEOUT_SECONDS = 5


async def poll_own_payment(runtime: Runtime, token: str, payment_id: str) -> PaymentDetail:
    payment = await runtime.run_transaction(load_own_payment, token, payment_id)
    if await poll_payments(runtime, {payment.id: payment.reference}):
        return await runtime.run_transaction(load_own_payment, token, payment_id)
    return payment


async def poll_payments(runtime: Runtime, references_by_payment_id: Mapping[str, str]) -> bool:
    """Apply the transfers that are new, and return whether the provider reported any at all."""
    reported_transfers = {}
    for payment_id, reference in references_by_payment_id.items():
        for transfer in await fetch_transfers(runtime, reference):
            bank_reference = normalize_reference(transfer.bank_reference)
            reported_transfers[bank_reference] = (payment_id, transfer)
    if not reported_transfers:
        return False

    known_references = await runtime.run_transaction(find_known_references, [*reported_transfers])
    for bank_reference, (payment_id, transfer) in reported_transfers.items():
        if bank_reference not in known_references:
            await runtime.run_transaction(receive_transfer, payment_id, transfer)
    return True


async def fetch_transfers(runtime: Runtime, reference: str) -> list[BankTransfer]:
    """A failure is logged and reported as no transfers, because the next poll asks again."""
    provider = find_status_provider(runtime)
    if provider is None:
        return []
    try:
        with anyio.fail_after(PROVIDER_TIMEOUT_SECONDS):
            return await provider.get_status(reference)
    except (IntegrationError, TimeoutError) as error:
        logger.warning("payment_poll_failed", reference=reference, cause=repr(error))
        return []


def load_own_payment(transaction: Transaction, token: str, payment_id: str) -> PaymentDetail:
    payer = authenticate_token(transaction, token).user
    return get_payment_detail(transaction, payer.id, payment_id)


def find_known_references(transaction: Transaction, bank_references: list[str]) -> set[str]:
    bank_reference = col(ReceivedTransfer.bank_reference)
    statement = select(bank_reference).where(bank_reference.in_(bank_references))
    return set(transaction.session.exec(statement))
