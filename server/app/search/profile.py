"""A teacher's profile as learners see it."""

from app.blocks.service import list_blocker_ids
from app.bookings.quotes import list_payment_methods
from app.geo import GeoPoint
from app.runtime import Transaction
from app.search.items import load_teacher_items
from app.search.profile_schemas import TeacherDetail
from app.teachers.models import TeacherProfile
from app.teachers.portfolio import load_portfolio
from app.teachers.profiles import load_teaching_history
from app.users.models import User


def load_teacher_detail(
    transaction: Transaction, caller: User, profile: TeacherProfile, origin: GeoPoint | None
) -> TeacherDetail:
    [item] = load_teacher_items(transaction, caller, [profile.user_id], origin)
    return TeacherDetail(
        **dict(item),
        bio=profile.bio,
        completed_lesson_count=profile.completed_lesson_count,
        teaching_history=load_teaching_history(profile),
        portfolio=load_portfolio(transaction, profile.user_id),
        payment_methods=list_payment_methods(transaction, profile),
        is_blocked=caller.id in list_blocker_ids(transaction, caller.id, profile.user_id),
    )
