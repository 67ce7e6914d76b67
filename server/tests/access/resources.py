"""One resource of every kind, each in the state in which its routes succeed."""

from types import SimpleNamespace

from tests.account.helpers import update_account
from tests.addresses.helpers import save_address
from tests.admin.helpers import suspend_user
from tests.applications.helpers import submit_application
from tests.bookings import helpers as bookings
from tests.chat.helpers import insert_messages, open_conversation
from tests.factories import ALL_HOURS, create_teacher, create_user
from tests.helpers import read_json
from tests.learner_profiles.helpers import create_profile
from tests.media.helpers import upload_photo
from tests.notes.helpers import save_note
from tests.notifications.helpers import list_notifications
from tests.payments.helpers import claim_payment, list_queued_claims, open_payment
from tests.receipts.helpers import list_receipts
from tests.reports.helpers import create_report, resolve_report
from tests.reviews.helpers import put_review
from tests.teachers.helpers import add_portfolio_item
from tests.translation.helpers import read_translation
from tests.wallet.helpers import create_withdrawal, credit_wallet, take_withdrawal

LEARNER_EMAIL = "learner@example.com"
MESSAGE_TEXT = "The door code is 4821"
LESSON_ADDRESS = "Orchid Court, flat 5A"
NOTE_TEXT = "Struggles with sight-reading"


def create_users(client):
    users = SimpleNamespace(
        learner=create_user(client, email=LEARNER_EMAIL),
        teacher=create_teacher(client, rules=ALL_HOURS),
        admin=create_user(client, role="admin"),
        applicant=create_user(client),
        # These two have roles, so that no role check hides a missing owner or suspension check.
        unrelated=create_teacher(client),
        suspended=create_user(client, role="admin"),
    )
    read_json(submit_application(client, users.applicant))
    read_json(update_account(client, users.teacher, name="Ploy Srisuk"))
    credit_wallet(client, users.learner, 100_000)
    credit_wallet(client, users.unrelated, 8_000)
    credit_wallet(client, users.suspended, 100_000)
    read_json(suspend_user(client, users.admin, users.suspended))
    return users


def create_lesson_resources(client, learner, teacher):
    parties = (client, learner, teacher)
    completed_booking = bookings.create_completed_booking(*parties, "2027-02-26 10:00")
    save_note(client, teacher, completed_booking, coveredText=NOTE_TEXT)
    accepted_booking = bookings.create_accepted_booking(*parties, "2027-03-01 10:00")
    proposal = bookings.propose_reschedule(client, learner, accepted_booking, "2027-03-01 15:00")
    paid_series = bookings.create_paid_booking(
        *parties, "2027-02-26 15:00", weekCount=2, address=LESSON_ADDRESS
    )
    return {
        "completed_booking": completed_booking,
        "accepted_booking": accepted_booking,
        "requested_booking": bookings.create_booking(*parties, "2027-03-02 10:00"),
        "paid_series": paid_series,
        "proposal": read_json(proposal),
        "payment": read_json(open_payment(client, learner, accepted_booking)),
        "review": read_json(put_review(client, learner, completed_booking["id"])),
    }


def create_resources(client, users):
    """The teacher owns the portfolio and a debt. The learner owns or shares everything else."""
    learner, teacher = users.learner, users.teacher
    lesson_resources = create_lesson_resources(client, learner, teacher)
    read_json(claim_payment(client, learner, lesson_resources["payment"]))
    credit_wallet(client, teacher, -100_000)
    conversation_id = open_conversation(client, learner, teacher)
    insert_messages(client, learner, conversation_id, 1, text=MESSAGE_TEXT)
    resolved_report = create_report(client, learner, "user", teacher.id)
    read_json(resolve_report(client, users.admin, resolved_report, "dismiss"))
    portfolio_photo = upload_photo(client, teacher, "portfolio")
    return SimpleNamespace(
        **lesson_resources,
        conversation_id=conversation_id,
        translation=read_translation(client, learner, "สวัสดี", teacher),
        address=read_json(save_address(client, learner)),
        learner_profile=create_profile(client, learner),
        notification=list_notifications(client, learner)[0],
        claim=list_queued_claims(client, users.admin)[0],
        receipt=list_receipts(client, learner)[0],
        withdrawal=read_json(
            take_withdrawal(client, users.admin, create_withdrawal(client, learner, 10_000))
        ),
        report=create_report(client, learner, "user", teacher.id),
        resolved_report=resolved_report,
        portfolio_item=read_json(add_portfolio_item(client, teacher, portfolio_photo)),
        portfolio_file=upload_photo(client, teacher, "portfolio"),
        avatar_file=upload_photo(client, learner, "avatar"),
        document_file=upload_photo(client, learner, "document"),
    )
