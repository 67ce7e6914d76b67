import pytest

from app.integrations.protocols import IntegrationError, Translation
from app.languages import Language
from dev.data_files import load_records
from dev.seed.bookings import BookingRecord
from dev.seed.chats import ChatRecord
from dev.seed.history import ReviewRecord
from dev.seed.lessons import ADDRESS_NOTES
from dev.seed.regulars import RegularRecord
from dev.seed.staff_queues import ReportRecord
from dev.seed.teachers import ApplicantRecord, CaptionRecord, load_teacher_records
from dev.seed.users import UserRecord
from dev.simulator import GREETING, LESSON_NOTE, REPLIES
from dev.translator import FixtureTranslator, Phrase


def list_fixture_texts():
    texts = [GREETING, *REPLIES, LESSON_NOTE.covered_text, LESSON_NOTE.practice_text]
    for chat in load_records("chats.json", ChatRecord):
        texts += [message.text for message in chat.messages if message.text]
    texts += [report.description for report in load_records("reports.json", ReportRecord)]
    return texts + list_lesson_texts() + list_profile_texts() + list_address_notes()


def list_lesson_texts():
    notes = [regular.note for regular in load_records("regulars.json", RegularRecord)]
    texts = []
    for booking in load_records("bookings/*.json", BookingRecord):
        notes += [booking.note, *booking.series_notes]
        texts += [booking.message, booking.reason, booking.review and booking.review.text]
    for note in filter(None, notes):
        texts += [note.covered_text, note.practice_text]
    return list(filter(None, texts))


def list_profile_texts():
    texts = [record.caption for record in load_records("captions.json", CaptionRecord)]
    texts += [review.text for review in load_records("reviews.json", ReviewRecord) if review.text]
    for teacher in load_teacher_records() + load_records("applicants.json", ApplicantRecord):
        texts.append(teacher.bio)
        for position in teacher.positions:
            texts += [position.title, position.organization]
    return texts


def list_address_notes():
    users = load_records("users.json", UserRecord)
    return ADDRESS_NOTES + [saved.address for user in users for saved in user.addresses]


@pytest.mark.anyio
async def test_source_language_comes_from_the_text_not_the_author():
    translation = await FixtureTranslator().translate("มาถึงแล้ว", Language.GERMAN, Language.ENGLISH)

    assert translation == Translation("Ich bin da", Language.THAI)


@pytest.mark.anyio
async def test_letter_case_and_punctuation_are_ignored():
    translation = await FixtureTranslator().translate("thank you", Language.THAI, Language.ENGLISH)

    assert translation.text == "ขอบคุณ!"


@pytest.mark.anyio
async def test_unknown_text_fails():
    with pytest.raises(IntegrationError):
        await FixtureTranslator().translate("Hello, Ploy", Language.THAI, Language.ENGLISH)


def test_every_phrase_has_ten_languages():
    assert {len(phrase) for phrase in load_records("phrases/*.json", Phrase)} == {10}


def test_every_seeded_and_simulated_text_is_a_phrase():
    phrases = load_records("phrases/*.json", Phrase)
    known_texts = {text for phrase in phrases for text in phrase.values()}

    assert set(list_fixture_texts()) - known_texts == set()
