"""Plans the move of a lesson, alone or with the following lessons of its series."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from app.bookings.models import Booking
from app.bookings.rules import is_reschedulable
from app.bookings.scheduling.schedules import load_schedules
from app.bookings.scheduling.slot_obstacles import SlotObstacle, find_obstacle
from app.bookings.scheduling.slot_rules import Schedule, StartRange, list_occupied_steps
from app.transaction import Transaction

ONE_WEEK = timedelta(weeks=1)


@dataclass
class Move:
    lesson: Booking
    new_start_at: datetime
    # Why the lesson stays at its current start.
    obstacle: SlotObstacle | None = None


def list_following_lessons(booking: Booking, now: datetime) -> list[Booking]:
    return [
        lesson
        for lesson in booking.request.lessons
        if lesson.series_position > booking.series_position and is_reschedulable(lesson, now)
    ]


def list_moves(
    booking: Booking, new_start_at: datetime, include_following: bool, now: datetime
) -> list[Move]:
    """Each lesson keeps its week of the series, also one that was moved by itself before."""
    moves = [Move(booking, new_start_at)]
    for lesson in list_following_lessons(booking, now) if include_following else []:
        week_offset = round((lesson.requested_start_at - booking.requested_start_at) / ONE_WEEK)
        move = Move(lesson, new_start_at + week_offset * ONE_WEEK)
        if lesson.pending_reschedule_id is not None:
            move.obstacle = SlotObstacle.RESCHEDULE_PENDING
        if move.new_start_at != lesson.start_at:
            moves.append(move)
    return moves


def check_moves(transaction: Transaction, moves: list[Move], notice_hours: int = 0) -> None:
    """Set the obstacle of each move that the teacher's schedule does not allow."""
    teacher_id = moves[0].lesson.teacher_id
    new_start_times = [move.new_start_at for move in moves]
    start_range = StartRange(min(new_start_times), max(new_start_times))
    lesson_ids = [move.lesson.id for move in moves]
    schedule = load_schedules(transaction, [teacher_id], start_range, lesson_ids)[teacher_id]
    mark_obstacles(moves, schedule, transaction.now, notice_hours)


def mark_obstacles(moves: list[Move], schedule: Schedule, now: datetime, notice_hours: int) -> None:
    """`schedule` holds none of the lessons of `moves`."""
    planned_schedule = Schedule(schedule.hours, set(schedule.occupied_steps))
    for lesson in (move.lesson for move in moves if move.obstacle):
        steps = list_occupied_steps(lesson.start_at, lesson.duration_min)
        planned_schedule.occupied_steps.update(steps)

    for move in list_possible_moves(moves):
        start_at, duration_min = move.new_start_at, move.lesson.duration_min
        move.obstacle = find_obstacle(planned_schedule, start_at, duration_min, now, notice_hours)
        if move.obstacle:
            # The lesson keeps its time, which an earlier move may have been given.
            mark_obstacles(moves, schedule, now, notice_hours)
            return
        planned_schedule.occupied_steps.update(list_occupied_steps(start_at, duration_min))


def list_possible_moves(moves: list[Move]) -> list[Move]:
    return [move for move in moves if move.obstacle is None]
