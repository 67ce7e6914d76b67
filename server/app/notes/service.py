from sqlmodel import col, delete, or_, select

from app.bookings.enums import Party
from app.bookings.models import Booking, BookingRequest, RequestLearner
from app.bookings.presentation.participants import load_participant
from app.bookings.queries import get_booking_as_party, get_own_booking
from app.bookings.requesting.learners import load_learner_profiles
from app.bookings.rules import accepts_lesson_note
from app.chat.membership import ensure_contactable
from app.media.models import MediaPurpose
from app.media.service import load_media_views, release_files, replace_files
from app.notes.errors import LessonNoteChangedError, LessonNoteNotAllowedError
from app.notes.events import LessonNoteUpdatedEvent
from app.notes.models import LessonNote
from app.notes.schemas import BookingNote, LessonNoteDetail, LessonNoteInput, LessonNoteQuery
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.pagination import Page, PageOrder, fetch_page
from app.transaction import Transaction
from app.translation.cache import erase_text_translations
from app.translation.service import AuthoredText, load_translations
from app.users.models import User
from app.users.service import load_user_summaries, lock_users

NEWEST_FIRST = PageOrder(col(LessonNote.created_at), col(LessonNote.booking_id), descending=True)


def save_lesson_note(
    transaction: Transaction, teacher: User, booking_id: str, note_input: LessonNoteInput
) -> BookingNote:
    booking = get_booking_as_party(transaction, teacher, booking_id, Party.TEACHER)
    users = lock_users(transaction, booking.learner_id, booking.teacher_id)
    transaction.session.refresh(booking)
    if not accepts_lesson_note(booking):
        raise LessonNoteNotAllowedError(f"status={booking.status} is not teaching or completed")
    ensure_contactable(transaction, teacher, users[booking.learner_id])

    note = transaction.session.get(LessonNote, booking.id) or LessonNote(
        booking_id=booking.id,
        learner_id=booking.learner_id,
        teacher_id=booking.teacher_id,
        created_at=transaction.now,
        updated_at=transaction.now,
    )
    update_note(transaction, note, note_input)
    # Fills the cache, so that the translation is ready when the learner opens the note.
    load_translations(transaction, users[booking.learner_id], list_note_texts([note]))
    return BookingNote(note=build_note_details(transaction, teacher, [note])[0], can_edit=True)


def update_note(transaction: Transaction, note: LessonNote, note_input: LessonNoteInput) -> None:
    """Saving the same content again changes nothing and notifies nobody."""
    new_texts = (note_input.covered_text, note_input.practice_text)
    if note.texts == new_texts and note.file_keys == note_input.file_keys:
        return
    if note_input.expected_revision not in (None, note.revision):
        raise LessonNoteChangedError(
            f"expectedRevision={note_input.expected_revision} is not revision={note.revision}"
        )

    replace_files(
        transaction,
        note.teacher_id,
        MediaPurpose.LESSON_NOTE,
        old_keys=note.file_keys,
        new_keys=note_input.file_keys,
    )
    note.file_keys = note_input.file_keys
    note.revision += 1
    note.updated_at = transaction.now
    erase_text_translations(transaction, set(note.texts) - set(new_texts))
    note.covered_text, note.practice_text = new_texts
    transaction.session.add(note)

    for user_id in (note.learner_id, note.teacher_id):
        transaction.publish_event(user_id, LessonNoteUpdatedEvent(booking_id=note.booking_id))
    notify_user(
        transaction,
        note.learner_id,
        NotificationKind.LESSON_NOTE,
        target_id=note.booking_id,
        other_user_id=note.teacher_id,
    )


def get_booking_note(transaction: Transaction, user: User, booking_id: str) -> BookingNote:
    booking = get_own_booking(transaction, user, booking_id)
    note = transaction.session.get(LessonNote, booking.id)
    can_edit = (
        user.id == booking.teacher_id
        and accepts_lesson_note(booking)
        and load_participant(transaction, user.id, booking.learner_id).is_reachable
    )
    detail = build_note_details(transaction, user, [note])[0] if note else None
    return BookingNote(note=detail, can_edit=can_edit)


def list_lesson_notes(
    transaction: Transaction, learner: User, query: LessonNoteQuery
) -> Page[LessonNoteDetail]:
    statement = select(LessonNote).where(LessonNote.learner_id == learner.id)
    if query.learner_profile_id is not None:
        statement = (
            statement.join(Booking)
            .join(RequestLearner, col(RequestLearner.request_id) == Booking.request_id)
            .where(RequestLearner.learner_profile_id == query.learner_profile_id)
        )
    notes, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, query.cursor)
    return Page(items=build_note_details(transaction, learner, notes), next_cursor=next_cursor)


def list_note_texts(notes: list[LessonNote]) -> list[AuthoredText]:
    return [AuthoredText(text, note.teacher_id) for note in notes for text in note.texts]


def build_note_details(
    transaction: Transaction, reader: User, notes: list[LessonNote]
) -> list[LessonNoteDetail]:
    rows = transaction.session.execute(
        select(Booking.id, Booking.request_id, BookingRequest.subject, Booking.start_at)
        .join(BookingRequest)
        .where(col(Booking.id).in_([note.booking_id for note in notes]))
    )
    bookings = {row.id: row for row in rows}
    profiles = load_learner_profiles(transaction, (row.request_id for row in bookings.values()))
    teachers = load_user_summaries(transaction, [note.teacher_id for note in notes])
    files = load_media_views(transaction, [key for note in notes for key in note.file_keys])
    translations = load_translations(transaction, reader, list_note_texts(notes))
    return [
        LessonNoteDetail(
            booking_id=note.booking_id,
            subject=bookings[note.booking_id].subject,
            lesson_start_at=bookings[note.booking_id].start_at,
            teacher=teachers[note.teacher_id],
            learner_profiles=profiles[bookings[note.booking_id].request_id],
            covered_text=note.covered_text,
            practice_text=note.practice_text,
            covered_translation=translations[AuthoredText(note.covered_text, note.teacher_id)],
            practice_translation=translations[AuthoredText(note.practice_text, note.teacher_id)],
            attachments=[files[key] for key in note.file_keys if key in files],
            revision=note.revision,
        )
        for note in notes
    ]


def erase_note_data(transaction: Transaction, user_id: str) -> None:
    """Delete the notes that the user wrote or received, with their attachments."""
    statement = select(LessonNote).where(
        or_(LessonNote.learner_id == user_id, LessonNote.teacher_id == user_id)
    )
    notes = transaction.session.exec(statement).all()
    booking_ids = [note.booking_id for note in notes]
    release_files(transaction, [key for note in notes for key in note.file_keys])
    erase_text_translations(transaction, [text for note in notes for text in note.texts])
    transaction.session.exec(delete(LessonNote).where(col(LessonNote.booking_id).in_(booking_ids)))
