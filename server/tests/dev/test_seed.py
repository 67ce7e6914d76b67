from collections import namedtuple
from datetime import timedelta

import pytest
from sqlmodel import or_, select

from app.bookings.enums import BookingStatus
from app.bookings.models import Booking, BookingRequest, RequestLearner
from app.bookings.rules import IN_PROGRESS_STATUSES
from app.bookings.scheduling.slot_rules import StartRange
from app.bookings.scheduling.slots import list_free_slots
from app.learner_profiles.models import LearnerProfile
from app.media.formats import MediaProperties
from app.media.models import MediaKind
from app.users.models import User
from dev.seed.runner import seed_database
from tests.database import delete_all_rows
from tests.helpers import get_runtime, parse_bangkok_time, run_transaction, select_rows
from tests.wallet.helpers import get_reconciliation

# The weekday decides which of the weekly lessons are still ahead.
SeedCase = namedtuple("SeedCase", ["time", "escrow_satang", "week_booking_count"])
SEED_CASES = [
    pytest.param(SeedCase("2027-03-01 00:05", 4_020_000, 16), id="monday_after_midnight"),
    pytest.param(SeedCase("2028-12-31 23:59:59", 3_345_000, 17), id="sunday_before_new_year"),
]


@pytest.fixture(scope="module", params=SEED_CASES)
def seed_case(request):
    return request.param


@pytest.fixture(scope="module")
def seeded_client(seed_case, module_client):
    seed_time = parse_bangkok_time(seed_case.time)
    runtime = get_runtime(module_client)
    delete_all_rows(runtime.engine)
    properties = MediaProperties(MediaKind.PHOTO, width=1, height=1)
    with pytest.MonkeyPatch.context() as monkeypatch:
        # Encoding is slow and independent of the time. The end-to-end server's seed includes it.
        monkeypatch.setattr("dev.seed.files.process_file", lambda *arguments: properties)
        module_client.portal.call(seed_database, runtime.settings, seed_time)
    runtime.integrations.clock.set_time(seed_time)
    return module_client


def list_booking_statuses(client, email):
    is_party = or_(Booking.learner_id == User.id, Booking.teacher_id == User.id)
    return select_rows(client, select(Booking.status).where(is_party, User.email == email))


def test_seed_keeps_the_ledger_equation(seeded_client, seed_case):
    reconciliation = get_reconciliation(seeded_client)

    assert reconciliation.escrow_satang == seed_case.escrow_satang
    assert reconciliation.is_balanced


@pytest.mark.parametrize(
    ("email", "missing_statuses"),
    [("learner@example.com", {"arrived", "teaching"}), ("teacher@example.com", {"arrived"})],
)
def test_login_has_a_booking_in_every_other_status(seeded_client, email, missing_statuses):
    statuses = list_booking_statuses(seeded_client, email)

    assert set(statuses) == set(BookingStatus) - missing_statuses


def test_learner_login_has_one_lesson_in_progress(seeded_client):
    statuses = list_booking_statuses(seeded_client, "learner@example.com")

    assert [status for status in statuses if status in IN_PROGRESS_STATUSES] == ["travelling"]


def test_learner_login_has_a_term_for_each_child(seeded_client):
    statement = (
        select(LearnerProfile.name, BookingRequest.lesson_count)
        .select_from(RequestLearner)
        .join(LearnerProfile)
        .join(BookingRequest)
        .where(LearnerProfile.user_id == User.id, User.email == "learner@example.com")
        .where(BookingRequest.lesson_count > 1)
    )

    assert dict(select_rows(seeded_client, statement)) == {"Mint": 4, "Tae": 12}


def test_teacher_login_has_a_full_week(seeded_client, seed_case):
    now = get_runtime(seeded_client).integrations.clock.get_time()
    statement = select(Booking.id).where(
        Booking.teacher_id == User.id,
        User.email == "teacher@example.com",
        Booking.start_at.between(now, now + timedelta(weeks=1)),
    )

    assert len(select_rows(seeded_client, statement)) == seed_case.week_booking_count


def test_every_seeded_request_is_for_a_free_slot(seeded_client):
    statement = select(Booking).where(Booking.status == BookingStatus.REQUESTED)
    bookings = select_rows(seeded_client, statement)

    assert len(bookings) == 6
    for booking in bookings:
        start_range = StartRange(booking.start_at, booking.start_at)
        free_slots = run_transaction(
            seeded_client, list_free_slots, booking.teacher_id, start_range, booking.duration_min
        )
        assert free_slots == [booking.start_at]
