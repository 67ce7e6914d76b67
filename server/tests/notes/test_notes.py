import pytest

from app.notes.service import erase_note_data
from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    advance_booking_to,
    create_accepted_booking,
    create_completed_booking,
)
from tests.helpers import read_error, run_transaction
from tests.media.helpers import upload_pdf, upload_photo, upload_video
from tests.notes.helpers import get_booking_note, list_notes, put_note, save_note
from tests.notifications.helpers import list_notification_kinds


def test_learner_reads_the_latest_version(client, learner, teacher, lesson):
    save_note(client, teacher, lesson)

    save_note(client, teacher, lesson, coveredText="Minuet in G", practiceText="Bars 1 to 8")

    note = get_booking_note(client, learner, lesson)["note"]
    assert (note["coveredText"], note["practiceText"]) == ("Minuet in G", "Bars 1 to 8")


def test_repeated_save_notifies_the_learner_once(client, learner, teacher, lesson):
    save_note(client, teacher, lesson)
    save_note(client, teacher, lesson)

    assert list_notification_kinds(client, learner).count("lesson_note") == 1


@pytest.mark.parametrize(
    ("status", "expected_result"),
    [("arrived", (409, "lesson_note_not_allowed")), ("teaching", (200, None))],
)
def test_note_is_accepted_from_the_start_of_teaching(
    client, learner, teacher, status, expected_result
):
    booking = create_accepted_booking(client, learner, teacher, paymentMethod="cash")
    advance_booking_to(client, teacher, booking, status)

    assert read_error(put_note(client, teacher, booking)) == expected_result


def test_only_the_teacher_is_offered_the_editor(client, learner, teacher, lesson):
    assert get_booking_note(client, teacher, lesson) == {"note": None, "canEdit": True}
    assert get_booking_note(client, learner, lesson) == {"note": None, "canEdit": False}


def test_learner_cannot_write_the_note(client, learner, lesson):
    assert read_error(put_note(client, learner, lesson)) == (403, "forbidden")


def test_note_is_hidden_from_a_third_user(client, other_learner, teacher, lesson):
    save_note(client, teacher, lesson)

    response = client.get(f"/bookings/{lesson['id']}/note", headers=other_learner.headers)

    assert read_error(response) == (404, "not_found")
    assert list_notes(client, other_learner) == []


def test_blocked_teacher_cannot_write_a_note(client, learner, teacher, lesson):
    block_user(client, learner, teacher)

    assert read_error(put_note(client, teacher, lesson)) == (403, "user_blocked")


@pytest.mark.parametrize(
    "fields",
    [{"coveredText": " "}, {"practiceText": "x" * 2001}, {"fileKeys": ["key", "key"]}],
    ids=["empty", "long", "duplicate_file"],
)
def test_invalid_note_is_refused(client, teacher, lesson, fields):
    assert read_error(put_note(client, teacher, lesson, **fields)) == (422, "invalid_input")


def test_attachments_keep_their_order(client, learner, teacher, lesson):
    file_keys = [
        upload(client, teacher, "lesson_note")["fileKey"]
        for upload in (upload_pdf, upload_video, upload_photo)
    ]

    save_note(client, teacher, lesson, coveredText="", fileKeys=file_keys)

    attachments = get_booking_note(client, learner, lesson)["note"]["attachments"]
    assert [attachment["kind"] for attachment in attachments] == ["pdf", "video", "photo"]


def test_removed_attachment_is_no_longer_served(client, teacher, lesson):
    kept, removed = (upload_pdf(client, teacher, "lesson_note") for _ in range(2))
    save_note(client, teacher, lesson, fileKeys=[kept["fileKey"], removed["fileKey"]])

    save_note(client, teacher, lesson, fileKeys=[kept["fileKey"]])

    assert [client.get(file["url"]).status_code for file in (kept, removed)] == [200, 404]


def test_save_of_an_outdated_revision_is_refused(client, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="First phone", expectedRevision=0)

    response = put_note(client, teacher, lesson, coveredText="Second phone", expectedRevision=0)

    assert read_error(response) == (409, "lesson_note_changed")


def test_retried_save_is_not_a_conflict(client, teacher, lesson):
    save_note(client, teacher, lesson, expectedRevision=0)

    assert save_note(client, teacher, lesson, expectedRevision=0)["revision"] == 1


def test_list_gives_the_newest_note_first(client, learner, teacher, lesson):
    save_note(client, teacher, lesson, coveredText="Week 1")
    next_lesson = create_completed_booking(client, learner, teacher, "2027-03-08 10:00")
    save_note(client, teacher, next_lesson, coveredText="Week 2")

    notes = list_notes(client, learner)

    assert [(note["coveredText"], note["lessonStartAt"]) for note in notes] == [
        ("Week 2", "2027-03-08T03:00:00Z"),
        ("Week 1", "2027-03-01T03:00:00Z"),
    ]


def test_erasure_of_the_learner_deletes_the_note_and_its_files(client, learner, teacher, lesson):
    photo = upload_photo(client, teacher, "lesson_note")
    save_note(client, teacher, lesson, fileKeys=[photo["fileKey"]])

    run_transaction(client, erase_note_data, learner.id)

    assert get_booking_note(client, teacher, lesson)["note"] is None
    assert client.get(photo["url"]).status_code == 404
