import pytest

from tests.addresses.helpers import save_address
from tests.bookings.helpers import cancel_booking, create_booking, create_completed_booking
from tests.chat.helpers import insert_messages, open_conversation
from tests.factories import create_user
from tests.favourites.helpers import add_favourite
from tests.helpers import read_json
from tests.learner_profiles.helpers import create_profile
from tests.notes.helpers import save_note
from tests.notifications.helpers import register_device_token
from tests.reports.helpers import create_report
from tests.reviews.helpers import put_review
from tests.wallet.helpers import create_withdrawal, credit_wallet, pay_withdrawal


@pytest.fixture
def learner_with_history(client, teacher, admin):
    """A learner with nothing open. Each text of theirs in the database contains "private"."""
    learner = create_user(client, name="private name", email="private@example.com")
    register_device_token(client, learner, "private token")
    read_json(save_address(client, learner, name="private label", address="private address"))
    add_favourite(client, learner, teacher)

    profile = create_profile(client, learner, name="private nickname")
    request = create_booking(client, learner, teacher)
    read_json(cancel_booking(client, learner, request, reason="private reason"))
    booking = create_completed_booking(
        client,
        learner,
        teacher,
        address="private lesson address",
        message="private request",
        learnerProfileIds=[profile["id"]],
    )
    read_json(put_review(client, learner, booking["id"], stars=4, text="private review"))
    save_note(client, teacher, booking, coveredText="private note")

    conversation_id = open_conversation(client, learner, teacher)
    insert_messages(client, learner, conversation_id, 1, text="private message")
    create_report(client, learner, "user", teacher.id, description="private report")

    credit_wallet(client, learner, 10_000)
    withdrawal = create_withdrawal(client, learner, 10_000, accountName="private holder")
    read_json(pay_withdrawal(client, admin, withdrawal))
    return learner
