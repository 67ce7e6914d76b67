"""A teacher's profile as learners see it."""

from app.blocks.service import list_blocker_ids
from app.bookings.requesting.quotes import list_payment_methods
from app.geo import GeoPoint
from app.search.items import load_teacher_items
from app.search.profile_schemas import (
    TeacherDetail,
    TranslatedHistoryEntry,
    TranslatedPortfolioItem,
)
from app.search.reply_times import calculate_reply_time_min
from app.search.timetable import load_timetable
from app.teachers.models import TeacherProfile
from app.teachers.portfolio import load_portfolio
from app.teachers.profiles import load_teaching_history
from app.transaction import Transaction
from app.translation.service import AuthoredText, load_translations
from app.users.models import User


def load_teacher_detail(
    transaction: Transaction, caller: User, profile: TeacherProfile, origin: GeoPoint | None
) -> TeacherDetail:
    [item] = load_teacher_items(transaction, caller, [profile.user_id], origin)
    history = load_teaching_history(profile)
    portfolio = load_portfolio(transaction, profile.user_id)
    texts = [
        profile.bio,
        *(entry.title for entry in history),
        *(entry.organization for entry in history),
        *(sample.caption for sample in portfolio),
    ]
    authored_texts = [AuthoredText(text, profile.user_id) for text in texts]
    translations = {
        key.text: translation
        for key, translation in load_translations(transaction, caller, authored_texts).items()
    }
    return TeacherDetail(
        **dict(item),
        bio=profile.bio,
        bio_translation=translations[profile.bio],
        completed_lesson_count=profile.completed_lesson_count,
        star_counts=profile.star_counts,
        reply_time_min=calculate_reply_time_min(transaction, profile.user_id),
        timetable=load_timetable(transaction, profile),
        teaching_history=[
            TranslatedHistoryEntry(
                **dict(entry),
                title_translation=translations[entry.title],
                organization_translation=translations[entry.organization],
            )
            for entry in history
        ],
        portfolio=[
            TranslatedPortfolioItem(
                **dict(sample), caption_translation=translations[sample.caption]
            )
            for sample in portfolio
        ],
        payment_methods=list_payment_methods(transaction, profile),
        is_blocked=caller.id in list_blocker_ids(transaction, caller.id, profile.user_id),
    )
