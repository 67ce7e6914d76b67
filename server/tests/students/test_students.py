from datetime import timedelta

import pytest

from tests.agenda.helpers import create_cash_lesson, get_brief
from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    advance_booking_to,
    cancel_booking,
    create_accepted_booking,
    create_booking,
    create_completed_booking,
    list_start_dates,
)
from tests.factories import ALL_HOURS, create_teacher, create_user
from tests.helpers import format_instant, read_error, read_json
from tests.learner_profiles.helpers import create_profile
from tests.notes.helpers import save_note
from tests.notifications.helpers import list_notification_kinds, list_notifications


@pytest.fixture
def mint(client, learner):
    return create_profile(client, learner, name="Mint")


@pytest.fixture
def tae(client, learner):
    return create_profile(client, learner, name="Tae")


def get_students_page(client, teacher, **params):
    return read_json(client.get("/me/students", params=params, headers=teacher.headers))


def list_names(client, teacher, **params):
    students = get_students_page(client, teacher, **params)["items"]
    return [[*student["learnerProfiles"], student["learner"]][0]["name"] for student in students]


def get_student(client, teacher, student_id):
    return client.get(f"/me/students/{student_id}", headers=teacher.headers)


def suggest_lessons(client, teacher, student_id):
    return client.post(f"/me/students/{student_id}/suggestions", headers=teacher.headers)


def teach_with_note(client, learner, teacher, profile, start):
    booking = create_completed_booking(
        client, learner, teacher, start, learnerProfileIds=[profile["id"]]
    )
    save_note(client, teacher, booking, coveredText=f"{profile['name']} at {start}")


def test_each_child_and_the_parent_is_a_student(client, learner, teacher, mint, tae):
    create_cash_lesson(
        client, learner, teacher, learnerProfileIds=[tae["id"], mint["id"]], learnerCount=2
    )
    create_cash_lesson(client, learner, teacher, "2027-03-01 12:00", weekCount=2)

    assert list_names(client, teacher) == ["Hana", "Mint", "Tae"]


def test_requested_unpaid_and_cancelled_lessons_make_no_student(client, learner, teacher):
    create_booking(client, learner, teacher, "2027-03-01 10:00")
    create_accepted_booking(client, learner, teacher, "2027-03-08 10:00")
    cancel_booking(
        client, learner, create_cash_lesson(client, learner, teacher, "2027-03-15 10:00")
    )

    assert list_names(client, teacher) == []


@pytest.mark.parametrize(
    ("day_count", "expected_names"), [(59, (["Hana"], [])), (60, ([], ["Hana"]))]
)
def test_student_is_former_after_60_days(
    client, clock, learner, teacher, day_count, expected_names
):
    create_completed_booking(client, learner, teacher)

    clock.advance_time(timedelta(days=day_count))

    names = (list_names(client, teacher), list_names(client, teacher, group="former"))
    assert names == expected_names


def test_pages_separate_students_with_one_long_name(client):
    teacher = create_teacher(client, rules=ALL_HOURS)
    for day in range(1, 22):
        create_cash_lesson(
            client, create_user(client, name="ก" * 80), teacher, f"2027-03-{day:02} 10:00"
        )
    first_page = get_students_page(client, teacher)

    [last_student] = get_students_page(client, teacher, cursor=first_page["nextCursor"])["items"]

    assert last_student not in first_page["items"]


def test_page_counts_taught_and_booked_lessons(client, learner, teacher):
    booking = create_cash_lesson(client, learner, teacher, weekCount=3)
    advance_booking_to(client, teacher, booking, "completed")

    student = read_json(get_student(client, teacher, learner.id))

    assert (student["taughtCount"], student["bookedCount"]) == (1, 2)
    assert student["firstLessonAt"] == format_instant("2027-03-01 10:00")
    assert student["nextLessonAt"] == format_instant("2027-03-08 10:00")
    assert list_start_dates(student["upcomingLessons"]) == ["2027-03-08", "2027-03-15"]


def test_child_who_was_never_booked_with_the_teacher_is_not_found(client, learner, teacher, mint):
    create_cash_lesson(client, learner, teacher)

    assert read_error(get_student(client, teacher, mint["id"])) == (404, "not_found")


def test_last_note_is_of_the_same_child(client, learner, teacher, mint, tae):
    teach_with_note(client, learner, teacher, mint, "2027-03-01 10:00")
    teach_with_note(client, learner, teacher, mint, "2027-03-08 10:00")
    teach_with_note(client, learner, teacher, tae, "2027-03-08 12:00")

    note = read_json(get_student(client, teacher, mint["id"]))["lastNote"]

    assert note["coveredText"] == "Mint at 2027-03-08 10:00"


def test_next_lesson_shows_the_last_note_of_its_child(client, learner, teacher, mint, tae):
    teach_with_note(client, learner, teacher, mint, "2027-03-01 10:00")
    teach_with_note(client, learner, teacher, tae, "2027-03-01 12:00")
    booking = create_cash_lesson(
        client, learner, teacher, "2027-03-08 10:00", learnerProfileIds=[mint["id"]]
    )

    note = get_brief(client, teacher, booking)["lastNote"]

    assert note["coveredText"] == "Mint at 2027-03-01 10:00"


def test_notes_exclude_those_of_another_teacher(client, learner, teacher, mint):
    teach_with_note(client, learner, teacher, mint, "2027-03-01 10:00")
    teach_with_note(client, learner, create_teacher(client), mint, "2027-03-01 12:00")

    page = read_json(client.get(f"/me/students/{mint['id']}/notes", headers=teacher.headers))

    assert [note["coveredText"] for note in page["items"]] == ["Mint at 2027-03-01 10:00"]


def test_suggestion_continues_from_the_last_lesson(client, learner, teacher):
    create_cash_lesson(client, learner, teacher, "2027-03-01 10:00")
    last_lesson = create_cash_lesson(client, learner, teacher, "2027-03-08 10:00")

    suggest_lessons(client, teacher, learner.id)

    notification = list_notifications(client, learner)[0]
    assert notification["target"] == {"type": "continuation", "id": last_lesson["id"]}


def test_parent_gets_one_suggestion_a_week(client, learner, teacher, mint, tae):
    create_cash_lesson(
        client, learner, teacher, learnerProfileIds=[tae["id"], mint["id"]], learnerCount=2
    )
    suggest_lessons(client, teacher, mint["id"])

    response = suggest_lessons(client, teacher, tae["id"])

    assert read_error(response) == (409, "suggestion_too_soon")
    student = read_json(get_student(client, teacher, tae["id"]))
    assert student["nextSuggestionAt"] == format_instant("2027-03-05 09:00")


def test_suggestion_can_be_repeated_after_a_week(client, clock, learner, teacher):
    create_cash_lesson(client, learner, teacher)
    suggest_lessons(client, teacher, learner.id)
    clock.advance_time(timedelta(weeks=1))

    suggest_lessons(client, teacher, learner.id)

    assert list_notification_kinds(client, learner).count("continuation_suggested") == 2


def test_blocked_teacher_cannot_suggest(client, learner, teacher):
    create_cash_lesson(client, learner, teacher)
    block_user(client, learner, teacher)

    assert read_error(suggest_lessons(client, teacher, learner.id)) == (403, "user_blocked")
