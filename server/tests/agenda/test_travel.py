import pytest

from tests.agenda.helpers import create_cash_lesson, get_agenda, get_brief, list_week_days
from tests.bookings.helpers import create_booking, create_completed_booking, propose_reschedule
from tests.factories import ALL_HOURS, create_teacher
from tests.helpers import format_instant

# Each is 12 km from the teacher's base.
NORTH_LAT = 13.853
SOUTH_LAT = 13.637
NO_TRAVEL = {"fromPrevious": None, "toNext": None}


@pytest.fixture
def teacher(client):
    return create_teacher(client, rules=ALL_HOURS, radius_km=15)


def test_request_gives_the_distance_from_the_lesson_before(client, learner, other_learner, teacher):
    create_cash_lesson(client, learner, teacher, "2027-03-01 10:00", lat=NORTH_LAT)
    create_booking(client, other_learner, teacher, "2027-03-01 11:30", lat=SOUTH_LAT)

    [request] = get_agenda(client, teacher)["requests"]

    assert request["travel"]["fromPrevious"] == {
        "neighbourStartAt": format_instant("2027-03-01 10:00"),
        "distanceKm": 24,
        "gapMin": 30,
        "isTight": True,
    }


@pytest.mark.parametrize(("next_start", "expected_is_tight"), [("12:00", True), ("12:30", False)])
def test_24_km_need_more_than_an_hour(client, learner, teacher, next_start, expected_is_tight):
    booking = create_booking(client, learner, teacher, "2027-03-01 10:00", lat=NORTH_LAT)
    create_cash_lesson(client, learner, teacher, f"2027-03-01 {next_start}", lat=SOUTH_LAT)

    travel = get_brief(client, teacher, booking)["travel"]

    assert travel["toNext"]["isTight"] == expected_is_tight


def test_legs_lead_to_the_nearest_lessons_in_time(client, learner, teacher):
    for start in ["08:00", "10:00", "12:00", "14:00", "16:00"]:
        create_cash_lesson(client, learner, teacher, f"2027-03-01 {start}")

    travel = list_week_days(client, teacher)[0]["lessons"][2]["travel"]

    assert travel["fromPrevious"]["neighbourStartAt"] == format_instant("2027-03-01 10:00")
    assert travel["toNext"]["neighbourStartAt"] == format_instant("2027-03-01 14:00")


def test_completed_lesson_is_the_origin_of_the_next_job(client, learner, teacher):
    create_cash_lesson(client, learner, teacher, "2027-03-01 14:00", lat=SOUTH_LAT)
    create_completed_booking(client, learner, teacher, "2027-03-01 10:00", lat=NORTH_LAT)

    [job] = get_agenda(client, teacher)["jobs"]

    assert job["travel"]["fromPrevious"]["distanceKm"] == 24


def test_requests_and_other_days_are_no_neighbours(client, learner, teacher):
    booking = create_cash_lesson(client, learner, teacher, "2027-03-01 10:00")
    create_booking(client, learner, teacher, "2027-03-01 12:00")
    create_cash_lesson(client, learner, teacher, "2027-02-28 20:00")

    assert get_brief(client, teacher, booking)["travel"] == NO_TRAVEL


def test_proposal_gives_the_travel_at_its_new_time(client, learner, other_learner, teacher):
    booking = create_cash_lesson(client, learner, teacher, "2027-03-01 10:00", lat=NORTH_LAT)
    create_cash_lesson(client, other_learner, teacher, "2027-03-02 12:00", lat=SOUTH_LAT)
    propose_reschedule(client, learner, booking, "2027-03-02 10:00")

    [proposal] = get_agenda(client, teacher)["proposals"]

    assert proposal["travel"]["toNext"]["distanceKm"] == 24


def test_series_request_gives_its_first_tight_date(client, learner, other_learner, teacher):
    create_cash_lesson(client, learner, teacher, "2027-03-15 10:00", lat=NORTH_LAT, weekCount=2)
    create_booking(client, other_learner, teacher, "2027-03-01 11:30", lat=SOUTH_LAT, weekCount=8)

    travel = get_agenda(client, teacher)["requests"][0]["travel"]

    assert travel["fromPrevious"]["neighbourStartAt"] == format_instant("2027-03-15 10:00")
    assert travel["tightDateCount"] == 2


def test_taken_date_of_a_series_has_no_travel(client, learner, other_learner, teacher):
    create_booking(client, other_learner, teacher, "2027-03-01 11:30", lat=SOUTH_LAT, weekCount=4)
    for start in ["10:00", "11:30"]:
        create_cash_lesson(client, learner, teacher, f"2027-03-15 {start}", lat=NORTH_LAT)

    [request] = get_agenda(client, teacher)["requests"]

    assert request["travel"] == {**NO_TRAVEL, "tightDateCount": 0}


def test_weekly_proposal_gives_a_later_tight_date(client, learner, other_learner, teacher):
    booking = create_cash_lesson(client, learner, teacher, lat=NORTH_LAT, weekCount=4)
    create_cash_lesson(client, other_learner, teacher, "2027-03-16 11:30", lat=SOUTH_LAT)
    propose_reschedule(client, learner, booking, "2027-03-02 10:00", includeFollowing=True)

    [proposal] = get_agenda(client, teacher)["proposals"]

    assert proposal["travel"]["toNext"]["neighbourStartAt"] == format_instant("2027-03-16 11:30")
