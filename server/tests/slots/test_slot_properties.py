"""Compares the slot rule with a brute-force reading of the product rules."""

from datetime import date, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from app.availability.windows import WHOLE_DAY, Window, WorkingHours
from app.bookings.models import Booking
from app.bookings.rescheduling.moves import Move, mark_obstacles
from app.bookings.scheduling.slot_obstacles import find_obstacle
from app.bookings.scheduling.slot_rules import (
    Schedule,
    StartRange,
    generate_free_slots,
    list_occupied_steps,
)
from app.clock import BANGKOK_TIMEZONE
from tests.helpers import parse_bangkok_time

HALF_HOUR = timedelta(minutes=30)
SATURDAY_TO_TUESDAY = [date(2027, 2, 27), date(2027, 2, 28), date(2027, 3, 1), date(2027, 3, 2)]
CANDIDATES = [parse_bangkok_time("2027-02-27 00:00") + index * HALF_HOUR for index in range(3 * 48)]

inner_minutes = st.sampled_from(range(30, 1440, 30))
# Windows that touch midnight are drawn on purpose, because uniform bounds rarely produce them.
windows = st.one_of(
    st.lists(inner_minutes, min_size=2, max_size=2, unique=True).map(sorted).map(Window._make),
    st.builds(Window, st.just(0), inner_minutes),
    st.builds(Window, inner_minutes, st.just(1440)),
    st.just(WHOLE_DAY),
)
window_lists = st.lists(windows, max_size=3)
exceptions = st.dictionaries(st.sampled_from(SATURDAY_TO_TUESDAY), window_lists, max_size=2)
working_hours = st.builds(
    WorkingHours,
    weekly_windows=st.fixed_dictionaries(dict.fromkeys(range(7), window_lists)),
    added_windows=exceptions,
    blocked_windows=exceptions,
)
starts = st.sampled_from(CANDIDATES)
durations = st.sampled_from(range(60, 241, 30))
lesson_lists = st.lists(st.tuples(starts, durations), max_size=5)
current_times = st.integers(-60, 1440).map(lambda offset: CANDIDATES[0] + timedelta(minutes=offset))


def is_working(hours, instant):
    local_time = instant.astimezone(BANGKOK_TIMEZONE)
    minute = local_time.hour * 60 + local_time.minute
    if any(minute in range(*window) for window in hours.blocked_windows.get(local_time.date(), [])):
        return False
    open_windows = hours.weekly_windows[local_time.weekday()] + hours.added_windows.get(
        local_time.date(), []
    )
    return any(minute in range(*window) for window in open_windows)


def is_free(hours, lessons, start_at, duration_min):
    for lesson_start_at, lesson_duration_min in lessons:
        ends_before = start_at + timedelta(minutes=duration_min + 30) <= lesson_start_at
        starts_after = start_at >= lesson_start_at + timedelta(minutes=lesson_duration_min + 30)
        if not (ends_before or starts_after):
            return False
    return all(
        is_working(hours, start_at + index * HALF_HOUR) for index in range(duration_min // 30)
    )


def build_schedule(hours, lessons):
    return Schedule(hours, {step for lesson in lessons for step in list_occupied_steps(*lesson)})


@settings(max_examples=200)
@given(working_hours, lesson_lists, durations, current_times)
def test_free_slots_equal_the_brute_force_result(hours, lessons, duration_min, now):
    start_range = StartRange(CANDIDATES[0], CANDIDATES[-1])

    slots = generate_free_slots(build_schedule(hours, lessons), start_range, duration_min, now)

    assert list(slots) == [
        start_at
        for start_at in CANDIDATES
        if start_at > now and is_free(hours, lessons, start_at, duration_min)
    ]


@given(working_hours, lesson_lists, durations, starts)
def test_check_of_one_start_equals_the_brute_force_result(hours, lessons, duration_min, start_at):
    schedule = build_schedule(hours, lessons)
    now = CANDIDATES[0] - HALF_HOUR

    slots = list(generate_free_slots(schedule, StartRange(start_at, start_at), duration_min, now))

    assert bool(slots) == is_free(hours, lessons, start_at, duration_min)


@given(working_hours, lesson_lists, durations, current_times)
def test_exactly_the_free_slots_have_no_obstacle(hours, lessons, duration_min, now):
    schedule = build_schedule(hours, lessons)
    start_range = StartRange(CANDIDATES[0], CANDIDATES[-1])

    slots = [at for at in CANDIDATES if find_obstacle(schedule, at, duration_min, now) is None]

    assert slots == list(generate_free_slots(schedule, start_range, duration_min, now))


@given(lesson_lists, st.lists(st.tuples(starts, starts), min_size=2, max_size=8), durations)
def test_no_planned_move_ends_on_another_lesson(other_lessons, start_pairs, duration_min):
    hours = WorkingHours(weekly_windows={weekday: [WHOLE_DAY] for weekday in range(7)})
    moves = [
        Move(Booking(start_at=old, duration_min=duration_min), new) for old, new in start_pairs
    ]

    mark_obstacles(moves, build_schedule(hours, other_lessons), CANDIDATES[0], notice_hours=0)

    final_lessons = [
        (move.lesson.start_at if move.obstacle else move.new_start_at, duration_min)
        for move in moves
    ]
    for index, move in enumerate(moves):
        neighbours = other_lessons + final_lessons[:index] + final_lessons[index + 1 :]
        assert move.obstacle or is_free(hours, neighbours, move.new_start_at, duration_min)
