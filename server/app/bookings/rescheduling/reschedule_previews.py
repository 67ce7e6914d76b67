"""What a move would do, before it is proposed and before it is answered."""

from app.bookings.input_schemas import RescheduleChoice
from app.bookings.models import Booking, RescheduleRequest
from app.bookings.presentation.summaries import build_booking_summaries
from app.bookings.queries import get_own_booking
from app.bookings.rescheduling.moves import Move, check_moves, list_moves, list_possible_moves
from app.bookings.rules import get_free_cancellation_change
from app.bookings.scheduling.overlaps import list_overlapping_lessons
from app.bookings.scheduling.slot_obstacles import SlotObstacle
from app.bookings.schemas import LessonMove, ReschedulePreview
from app.database import get_entity
from app.teachers.models import TeacherProfile
from app.transaction import Transaction
from app.users.models import User


def preview_reschedule(
    transaction: Transaction, user: User, booking_id: str, choice: RescheduleChoice
) -> ReschedulePreview:
    booking = get_own_booking(transaction, user, booking_id)
    return build_preview(transaction, user, plan_new_moves(transaction, user, booking, choice))


def preview_proposal(transaction: Transaction, user: User, reschedule_id: str) -> ReschedulePreview:
    proposal = get_entity(transaction.session, RescheduleRequest, reschedule_id)
    booking = get_own_booking(transaction, user, proposal.booking_id)
    return build_preview(transaction, user, plan_proposed_moves(transaction, booking, proposal))


def plan_new_moves(
    transaction: Transaction, proposer: User, booking: Booking, choice: RescheduleChoice
) -> list[Move]:
    """The teacher's minimum notice applies only to a time that the learner chooses."""
    notice_hours = 0
    if proposer.id == booking.learner_id:
        profile = transaction.session.get_one(TeacherProfile, booking.teacher_id)
        notice_hours = profile.min_notice_hours
    moves = list_moves(booking, choice.new_start_at, choice.include_following, transaction.now)
    check_moves(transaction, moves, notice_hours)
    return moves


def plan_proposed_moves(
    transaction: Transaction, booking: Booking, proposal: RescheduleRequest
) -> list[Move]:
    """A lesson that the proposer saw staying stays, even if its new time has become free."""
    moves = list_moves(booking, proposal.new_start_at, proposal.include_following, transaction.now)
    for move in moves:
        if obstacle := (proposal.obstacles_by_booking_id or {}).get(move.lesson.id):
            move.obstacle = SlotObstacle(obstacle)
    check_moves(transaction, moves)
    return moves


def build_preview(transaction: Transaction, viewer: User, moves: list[Move]) -> ReschedulePreview:
    booking, new_start_at = moves[0].lesson, moves[0].new_start_at
    overlaps = list_move_overlaps(transaction, moves) if viewer.id == booking.learner_id else []
    return ReschedulePreview(
        free_cancellation_change=get_free_cancellation_change(
            booking, new_start_at, transaction.now
        ),
        moves=[
            LessonMove(
                booking_id=move.lesson.id,
                start_at=move.lesson.start_at,
                new_start_at=move.new_start_at,
                obstacle=move.obstacle,
            )
            for move in moves
        ],
        overlaps=build_booking_summaries(transaction, overlaps),
    )


def list_move_overlaps(transaction: Transaction, moves: list[Move]) -> list[Booking]:
    booking = moves[0].lesson
    new_starts_by_id = {move.lesson.id: move.new_start_at for move in list_possible_moves(moves)}
    lessons = list_overlapping_lessons(
        transaction, booking.learner_id, list(new_starts_by_id.values()), booking.duration_min
    )
    return [lesson for lesson in lessons if lesson.id not in new_starts_by_id]
