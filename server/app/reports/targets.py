"""Loads the target of a new report, checks the reporter's access and locks both users."""

from dataclasses import dataclass

from sqlmodel import col, select

from app.bookings.lifecycle.locking import lock_booking
from app.bookings.models import Booking
from app.chat.models import ConversationMember, Message
from app.database import get_entity
from app.errors import NotFoundError
from app.media.service import list_avatar_keys
from app.reports.models import ReportTargetKind
from app.reviews.models import Review
from app.teachers.models import PortfolioItem, TeacherProfile, TeacherStatus
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user, lock_users


@dataclass(frozen=True)
class ReportTarget:
    reported_user_id: str
    content_text: str | None = None
    file_key: str | None = None
    booking: Booking | None = None


def lock_report_target(
    transaction: Transaction, reporter: User, kind: ReportTargetKind, target_id: str
) -> ReportTarget:
    match kind:
        case ReportTargetKind.BOOKING:
            booking = lock_booking(transaction, reporter, target_id)
            return ReportTarget(booking.get_other_user_id(reporter.id), booking=booking)
        case ReportTargetKind.USER:
            target = load_profile_target(transaction, get_user(transaction, target_id))
        case ReportTargetKind.MESSAGE:
            message = get_own_message(transaction, reporter, target_id)
            target = ReportTarget(message.sender_id, message.text, message.file_key)
        case ReportTargetKind.REVIEW:
            review = get_entity(transaction.session, Review, target_id)
            target = ReportTarget(review.learner_id, review.text)
        case ReportTargetKind.WORK_SAMPLE:
            sample = get_entity(transaction.session, PortfolioItem, target_id)
            target = ReportTarget(sample.teacher_id, sample.caption, sample.file_key)
    lock_users(transaction, reporter.id, target.reported_user_id)
    return target


def load_profile_target(transaction: Transaction, user: User) -> ReportTarget:
    avatar_key = next(iter(list_avatar_keys(transaction, user.id)), None)
    return ReportTarget(user.id, find_published_bio(transaction, user.id), avatar_key)


def find_published_bio(transaction: Transaction, user_id: str) -> str | None:
    statement = select(TeacherProfile.bio).filter_by(user_id=user_id, status=TeacherStatus.APPROVED)
    return transaction.session.exec(statement).first() or None


def get_own_message(transaction: Transaction, user: User, message_id: str) -> Message:
    """Return a message of one of the user's conversations."""
    message = transaction.session.exec(
        select(Message)
        .join(
            ConversationMember, col(ConversationMember.conversation_id) == Message.conversation_id
        )
        .where(Message.id == message_id, ConversationMember.user_id == user.id)
    ).first()
    if message is None:
        raise NotFoundError(f"{message_id=} is not in a conversation of the caller")
    return message
