from dataclasses import replace

import pytest

from tests.factories import create_teacher, update_user
from tests.helpers import START_TIME, get_runtime, read_error, read_json
from tests.media.helpers import upload_photo
from tests.search.helpers import get_teacher


def test_profile_has_the_figures_of_its_header_and_footer(client, learner):
    prices = {"piano": 60_000, "music_theory": 45_000}
    teacher = create_teacher(client, prices=prices, completed_lesson_count=412)

    profile = read_json(get_teacher(client, learner, teacher, lat=13.755, lng=100.535))

    assert profile["completedLessonCount"] == 412
    assert profile["distanceKm"] == pytest.approx(1.112, abs=0.001)
    assert profile["pricePerHourSatang"] == 45_000
    assert profile["nextSlotAt"] == "2027-03-01T03:00:00Z"


def test_profile_without_a_position_has_no_distance(client, learner, teacher):
    profile = read_json(get_teacher(client, learner, teacher))

    assert (profile["distanceKm"], profile["isWithinTravelRadius"]) == (None, None)


def test_latitude_without_longitude_is_refused(client, learner, teacher):
    assert read_error(get_teacher(client, learner, teacher, lat=13.755)) == (422, "invalid_input")


def test_profile_shows_the_teaching_history(client, learner):
    entry = {"title": "Piano teacher", "organization": "", "startYear": 2018, "endYear": None}
    teacher = create_teacher(client, teaching_history=[entry])

    [shown_entry] = read_json(get_teacher(client, learner, teacher))["teachingHistory"]

    assert shown_entry.items() >= entry.items()


def test_profile_shows_the_portfolio(client, learner, teacher):
    photo = upload_photo(client, teacher, "portfolio")
    body = {"fileKey": photo["fileKey"], "caption": "Recital"}
    client.post("/me/portfolio", json=body, headers=teacher.headers)

    portfolio = read_json(get_teacher(client, learner, teacher))["portfolio"]

    assert [item["caption"] for item in portfolio] == ["Recital"]


def test_profile_offers_only_the_payment_methods_that_the_teacher_accepts(client, learner):
    teacher = create_teacher(client, accepts_cash=False)

    assert read_json(get_teacher(client, learner, teacher))["paymentMethods"] == ["qr"]


def test_profile_offers_no_qr_without_a_payment_provider(client, integrations, learner, teacher):
    get_runtime(client).integrations = replace(integrations, payment_provider=None)

    assert read_json(get_teacher(client, learner, teacher))["paymentMethods"] == ["cash"]


def test_profile_tells_the_caller_of_their_own_block(client, learner, teacher):
    client.put(f"/blocks/{teacher.id}", headers=learner.headers)

    assert read_json(get_teacher(client, learner, teacher))["isBlocked"] is True


def test_profile_does_not_reveal_the_teachers_block(client, learner, teacher):
    client.put(f"/blocks/{learner.id}", headers=teacher.headers)

    assert read_json(get_teacher(client, learner, teacher))["isBlocked"] is False


def test_unapproved_profile_is_visible_to_its_owner_only(client, learner):
    applicant = create_teacher(client, status="pending")

    assert read_json(get_teacher(client, applicant, applicant))["id"] == applicant.id
    assert read_error(get_teacher(client, learner, applicant)) == (404, "not_found")


def test_suspended_teacher_is_not_found(client, learner, teacher):
    update_user(client, teacher, suspended_at=START_TIME)

    assert read_error(get_teacher(client, learner, teacher)) == (404, "not_found")
