"""The groups of tables that an app refetches together."""

from collections.abc import Iterable
from enum import StrEnum


class Resource(StrEnum):
    # Any response can embed a name, a block or the user's language, so apps refetch everything.
    ACCOUNT = "account"
    BOOKINGS = "bookings"
    NOTES = "notes"
    WALLET = "wallet"
    TEACHERS = "teachers"
    MESSAGES = "messages"
    NOTIFICATIONS = "notifications"


# None marks a table that no screen shows, or that changes only together with another table.
RESOURCE_BY_TABLE: dict[str, Resource | None] = {
    "announced_queues": None,
    "application_documents": Resource.TEACHERS,
    "auth_sessions": None,
    "availability_exceptions": Resource.TEACHERS,
    "availability_rules": Resource.TEACHERS,
    "blocks": Resource.ACCOUNT,
    "booking_requests": Resource.BOOKINGS,
    "booking_transitions": Resource.BOOKINGS,
    "bookings": Resource.BOOKINGS,
    "call_participants": None,
    "calls": None,
    "conversation_members": Resource.MESSAGES,
    "conversations": Resource.MESSAGES,
    "daily_earnings": Resource.WALLET,
    "data_versions": None,
    "deliveries": None,
    "device_tokens": None,
    "earning_holds": Resource.WALLET,
    "escrow_entries": None,
    "favourites": Resource.TEACHERS,
    "fee_entries": None,
    "identifier_change_notices": None,
    "learner_profiles": Resource.BOOKINGS,
    "ledger_checks": None,
    "lesson_notes": Resource.NOTES,
    "media_files": None,
    "messages": Resource.MESSAGES,
    "notification_opt_outs": Resource.NOTIFICATIONS,
    "notifications": Resource.NOTIFICATIONS,
    "payment_claims": Resource.BOOKINGS,
    "payments": Resource.BOOKINGS,
    "portfolio_items": Resource.TEACHERS,
    "public_pages": Resource.TEACHERS,
    "receipts": Resource.WALLET,
    "received_transfers": None,
    # A decision can remove a message, an avatar or any other content.
    "reports": Resource.ACCOUNT,
    "request_keys": None,
    "request_learners": Resource.BOOKINGS,
    "request_logs": None,
    "reschedule_requests": Resource.BOOKINGS,
    "retained_blocks": None,
    "reviews": Resource.TEACHERS,
    "saved_addresses": Resource.BOOKINGS,
    "sign_in_codes": None,
    "staff_actions": None,
    "teacher_listings": None,
    "teacher_profiles": Resource.TEACHERS,
    "teacher_subjects": Resource.TEACHERS,
    "teacher_working_periods": None,
    "translations": None,
    "upload_quotas": None,
    "user_name_suffixes": None,
    "users": Resource.ACCOUNT,
    "wallet_txns": Resource.WALLET,
    "wallets": Resource.WALLET,
    "withdrawals": Resource.WALLET,
}


def list_resources(table_names: Iterable[str]) -> list[Resource]:
    """An unlisted table counts as ACCOUNT, which costs requests but leaves nothing stale."""
    resources = {RESOURCE_BY_TABLE.get(name, Resource.ACCOUNT) for name in table_names}
    return sorted(resource for resource in resources if resource is not None)
