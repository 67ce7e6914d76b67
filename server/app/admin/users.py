"""Staff look-up of users."""

import re

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from app.admin.actions import list_staff_actions
from app.admin.schemas import StaffUser, StaffUserDetail
from app.auth.identifiers import is_email_address
from app.database import ID_LENGTH
from app.digits import extract_digits
from app.pagination import Page
from app.search.names import find_users_by_name
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user
from app.wallet.service import get_staff_wallet_summary

ID_PATTERN = re.compile(rf"[0-9a-f]{{{ID_LENGTH}}}")
TYPED_PHONE_PATTERN = re.compile(r"\+?[\d\s().-]{7,}")
THAI_PREFIX_PATTERN = re.compile(r"^(660|0)")
THAI_COUNTRY_CODE = "66"


def search_users(transaction: Transaction, query: str, cursor: str | None) -> Page[StaffUser]:
    condition = build_identifier_condition(query.strip())
    if condition is None:
        users, next_cursor = find_users_by_name(transaction, query, cursor)
    else:
        users, next_cursor = list(transaction.session.exec(select(User).where(condition))), None
    return Page(items=[StaffUser.model_validate(user) for user in users], next_cursor=next_cursor)


def build_identifier_condition(query: str) -> ColumnElement[bool] | None:
    """Return None unless `query` is an id, an e-mail address or a phone number."""
    if ID_PATTERN.fullmatch(query):
        return col(User.id) == query
    if is_email_address(query):
        return col(User.email) == query.lower()
    if TYPED_PHONE_PATTERN.fullmatch(query):
        return col(User.phone) == convert_to_e164(query)
    return None


def convert_to_e164(typed_phone: str) -> str:
    """A leading zero is the Thai trunk prefix; any other number starts with its country code."""
    return "+" + THAI_PREFIX_PATTERN.sub(THAI_COUNTRY_CODE, extract_digits(typed_phone))


def get_user_detail(transaction: Transaction, user_id: str) -> StaffUserDetail:
    user = get_user(transaction, user_id)
    profile = transaction.session.get(TeacherProfile, user.id)
    return StaffUserDetail(
        **dict(StaffUser.model_validate(user)),
        teacher_status=profile.status if profile else None,
        approved_name=profile.approved_name if profile else None,
        wallet=get_staff_wallet_summary(transaction, user.id),
        recent_actions=list_staff_actions(transaction, user.id, target_id=None, cursor=None).items,
    )
