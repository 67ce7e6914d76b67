"""Actions with which a learner or a teacher cancels lessons."""

from datetime import timedelta

from app.clock import get_bangkok_date
from tests.availability.helpers import put_availability
from tests.bookings import helpers as bookings
from tests.factories import ALL_HOURS
from tests.helpers import read_json
from tests.money.sequences.preconditions import (
    is_payable,
    is_unfinished,
    is_unfinished_series_lesson,
)
from tests.series.helpers import cancel_lessons, list_lessons
from tests.time_off import helpers as time_off


def cancel_booking(simulation):
    booking, *parties = simulation.draw_booking(is_unfinished)
    user = simulation.random.choice(parties)
    if simulation.draw_boolean():
        simulation.advance_clock_to_start(booking)
    simulation.record_outcome("cancel", bookings.cancel_booking(simulation.client, user, booking))


def cancel_overdue_booking(simulation):
    booking, *parties = simulation.draw_booking(is_payable)
    user = simulation.random.choice(parties)
    simulation.clock.advance_time(timedelta(minutes=15))
    response = bookings.cancel_booking(simulation.client, user, booking)
    simulation.record_outcome("cancel_overdue", response)


def cancel_ticked_lessons(simulation):
    booking, *parties = simulation.draw_booking(is_unfinished_series_lesson)
    user = simulation.random.choice(parties)
    lessons = [
        lesson
        for lesson in list_lessons(simulation.client, user, booking)
        if lesson["id"] == booking["id"] or simulation.draw_boolean()
    ]
    refund_satang = sum(lesson["cancellationRefundSatang"] for lesson in lessons)
    response = cancel_lessons(simulation.client, user, lessons, refund_satang)
    simulation.record_outcome("cancel_ticked", response)


def take_time_off(simulation):
    """Send it twice, as a retry would. The hours then reopen, for the actions that follow."""
    _, _, teacher = simulation.draw_booking(is_unfinished)
    today = get_bangkok_date(simulation.clock.get_time())
    last_day = today + timedelta(simulation.random.choice([2, 9]))
    kept_count = simulation.random.randint(0, 1)
    arguments = (simulation.client, teacher, str(today), str(last_day))
    lessons = time_off.list_covered_lessons(*arguments)[kept_count:]
    for _ in range(2):
        time_off.take_time_off(*arguments, cancel=lessons)
    simulation.coverage.update(f"time_off_{lesson['status']}" for lesson in lessons)
    read_json(put_availability(simulation.client, teacher, rules=ALL_HOURS))
