"""Staff look-up of users."""

import re

from sqlalchemy import ColumnElement, true
from sqlmodel import and_, col, or_, select

from app.admin.actions import list_staff_actions
from app.admin.schemas import StaffUser, StaffUserDetail
from app.auth.identifiers import is_email_address
from app.database import ID_LENGTH
from app.digits import extract_digits
from app.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from app.runtime import Transaction
from app.schemas import ApiModel, EntityId
from app.search.names import build_name_condition
from app.teachers.models import TeacherProfile
from app.users.models import User
from app.users.service import get_user
from app.wallet.service import get_wallet_summary

ID_PATTERN = re.compile(rf"[0-9a-f]{{{ID_LENGTH}}}")
TYPED_PHONE_PATTERN = re.compile(r"\+?[\d\s().-]{7,}")
THAI_PREFIX_PATTERN = re.compile(r"^(660|0)")
THAI_COUNTRY_CODE = "66"


class UserCursor(ApiModel):
    id: EntityId


def search_users(transaction: Transaction, query: str, cursor: str | None) -> Page[StaffUser]:
    statement = select(User).where(build_search_condition(query.strip()))
    if cursor is not None:
        last_user = get_user(transaction, decode_cursor(cursor, UserCursor).id)
        statement = statement.where(
            or_(
                User.name > last_user.name,
                and_(User.name == last_user.name, User.id > last_user.id),
            )
        )
    users = transaction.session.exec(
        statement.order_by(col(User.name), col(User.id)).limit(PAGE_SIZE + 1)
    ).all()

    items = [StaffUser.model_validate(user) for user in users[:PAGE_SIZE]]
    if len(users) <= PAGE_SIZE:
        return Page(items=items, next_cursor=None)
    return Page(items=items, next_cursor=encode_cursor(UserCursor(id=items[-1].id)))


def build_search_condition(query: str) -> ColumnElement[bool]:
    if ID_PATTERN.fullmatch(query):
        return col(User.id) == query
    if is_email_address(query):
        return col(User.email) == query.lower()
    if TYPED_PHONE_PATTERN.fullmatch(query):
        return col(User.phone) == convert_to_e164(query)
    return build_name_condition(col(User.id), query) if query else true()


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
        wallet=get_wallet_summary(transaction, user.id),
        recent_actions=list_staff_actions(transaction, user.id, cursor=None).items,
    )
