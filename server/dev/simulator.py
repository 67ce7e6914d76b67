"""Acts, through the ordinary services, for the seeded teachers who are not test logins."""

from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import asynccontextmanager, contextmanager
from datetime import timedelta

import structlog
from fastapi import FastAPI
from sqlmodel import col, func, select

from app.bookings import rules
from app.bookings.enums import OPEN_STATUSES, BookingStatus
from app.bookings.models import Booking, BookingRequest, RescheduleRequest
from app.bookings.requesting.answers import accept_booking, decline_booking
from app.bookings.rescheduling.reschedules import accept_reschedule, decline_reschedule
from app.bookings.service import advance_booking
from app.chat.frames import SendMessageFrame
from app.chat.messages import send_message
from app.chat.models import Conversation, ConversationMember, Message
from app.chat.unread import mark_conversation_read
from app.database import generate_id
from app.errors import ApiError
from app.jobs import PeriodicJob, start_scheduler
from app.notes.schemas import LessonNoteInput
from app.notes.service import save_lesson_note
from app.runtime import Runtime
from app.transaction import Transaction
from app.users.models import User
from dev.logins import TEST_LOGINS
from dev.seed.bookings import SHOWCASE_KEY_PREFIX
from dev.seed.teachers import load_teacher_records

logger = structlog.get_logger()

POLL_INTERVAL = timedelta(seconds=2)
STEP_DELAY = timedelta(seconds=5)
REPLY_DELAY = timedelta(seconds=2)
# dev/data/phrases/simulator.json holds the translations of these texts.
GREETING = "สวัสดี ขอบคุณที่ทักมานะ อยากเรียนเพลงอะไรเป็นพิเศษไหม"
REPLIES = [
    "เลือกจองเวลาที่ว่างในปฏิทินของครูได้เลยนะ",
    "รับทราบ เดี๋ยวครูเตรียมแบบฝึกหัดไปให้นะ",
]
LESSON_NOTE = LessonNoteInput(
    covered_text="วันนี้ฝึกท่าทาง การรักษาจังหวะ และแปดห้องแรกของเพลง",
    practice_text="ซ้อมช้า ๆ วันละ 15 นาที เปิดเมโทรนอมที่ 60",
)

SIMULATED_EMAILS = {record.identifier for record in load_teacher_records()} - set(TEST_LOGINS)
IS_SIMULATED = col(User.email).in_(SIMULATED_EMAILS) & col(User.suspended_at).is_(None)


def list_due_bookings(transaction: Transaction) -> Sequence[tuple[User, Booking]]:
    showcase_request_ids = select(BookingRequest.id).where(
        col(BookingRequest.idempotency_key).startswith(SHOWCASE_KEY_PREFIX)
    )
    statement = select(User, Booking).where(
        IS_SIMULATED,
        Booking.teacher_id == User.id,
        col(Booking.status).in_(OPEN_STATUSES),
        col(Booking.request_id).not_in(showcase_request_ids),
        Booking.updated_at <= transaction.now - STEP_DELAY,
    )
    return transaction.session.exec(statement).all()


def list_due_proposals(transaction: Transaction) -> Sequence[tuple[User, RescheduleRequest]]:
    statement = select(User, RescheduleRequest).where(
        IS_SIMULATED,
        Booking.teacher_id == User.id,
        Booking.pending_reschedule_id == RescheduleRequest.id,
        RescheduleRequest.proposed_by != User.id,
        RescheduleRequest.created_at <= transaction.now - STEP_DELAY,
    )
    return transaction.session.exec(statement).all()


def list_unread_conversations(
    transaction: Transaction,
) -> Sequence[tuple[User, Conversation, int]]:
    statement = select(User, Conversation, ConversationMember.last_sequence).where(
        IS_SIMULATED,
        ConversationMember.user_id == User.id,
        ConversationMember.conversation_id == Conversation.id,
        ConversationMember.unread_count > 0,
        ConversationMember.last_activity_at <= transaction.now - REPLY_DELAY,
    )
    return transaction.session.exec(statement).all()


def send_reply(transaction: Transaction, teacher: User, conversation: Conversation) -> None:
    statement = select(func.count()).where(
        Message.conversation_id == conversation.id, Message.sender_id == teacher.id
    )
    sent_count = transaction.session.exec(statement).one()
    frame = SendMessageFrame(
        type="message.send",
        conversation_id=conversation.id,
        client_message_id=generate_id(),
        text=GREETING if sent_count == 0 else REPLIES[sent_count % len(REPLIES)],
    )
    send_message(transaction, teacher, frame)


async def answer_request(runtime: Runtime, teacher: User, booking: Booking) -> None:
    try:
        await runtime.run_transaction(accept_booking, teacher, booking.id)
    except ApiError as error:
        logger.info("simulator_declines_request", code=error.code)
        await runtime.run_transaction(decline_booking, teacher, booking.id)


async def answer_proposal(runtime: Runtime, teacher: User, proposal: RescheduleRequest) -> None:
    try:
        await runtime.run_transaction(accept_reschedule, teacher, proposal.id)
    except ApiError as error:
        logger.info("simulator_declines_proposal", code=error.code)
        await runtime.run_transaction(decline_reschedule, teacher, proposal.id)


async def advance_lesson(runtime: Runtime, teacher: User, booking: Booking) -> None:
    next_status = rules.get_next_advance_status(booking)
    now = runtime.integrations.clock.get_time()
    if next_status is None or now < rules.get_advance_unlock_time(booking):
        return
    await runtime.run_transaction(advance_booking, teacher, booking.id, next_status)
    if next_status == BookingStatus.COMPLETED:
        await runtime.run_transaction(save_lesson_note, teacher, booking.id, LESSON_NOTE)


@contextmanager
def log_refusal() -> Iterator[None]:
    """A learner may cancel or block at any moment, which must not stop the other actions."""
    try:
        yield
    except ApiError as error:
        logger.info("simulator_action_refused", code=error.code)


async def simulate_teachers(runtime: Runtime) -> None:
    for teacher, proposal in await runtime.run_transaction(list_due_proposals):
        with log_refusal():
            await answer_proposal(runtime, teacher, proposal)

    for teacher, booking in await runtime.run_transaction(list_due_bookings):
        with log_refusal():
            if booking.status == BookingStatus.REQUESTED:
                await answer_request(runtime, teacher, booking)
            else:
                await advance_lesson(runtime, teacher, booking)

    for teacher, conversation, sequence in await runtime.run_transaction(list_unread_conversations):
        await runtime.run_transaction(mark_conversation_read, teacher.id, conversation, sequence)
        with log_refusal():
            await runtime.run_transaction(send_reply, teacher, conversation)


@asynccontextmanager
async def run_simulator(app: FastAPI) -> AsyncIterator[None]:
    job = PeriodicJob(simulate_teachers, POLL_INTERVAL)
    scheduler = start_scheduler(app.state.runtime, [job])
    yield
    scheduler.shutdown()
