import pytest

from tests.addresses.helpers import save_address
from tests.bookings.helpers import create_completed_booking, credit_wallet
from tests.chat.helpers import insert_messages, open_conversation
from tests.factories import create_user
from tests.helpers import read_json
from tests.notifications.helpers import register_device_token
from tests.reports.helpers import create_report
from tests.wallet.helpers import approve_withdrawal, create_withdrawal


@pytest.fixture
def learner_with_history(client, teacher, admin):
    """A learner with nothing open. Each text of theirs in the database contains "private"."""
    learner = create_user(client, name="private name", email="private@example.com")
    register_device_token(client, learner, "private token")
    read_json(save_address(client, learner, name="private label", address="private address"))
    client.put(f"/favourites/{teacher.id}", headers=learner.headers)

    booking = create_completed_booking(client, learner, teacher, address="private lesson address")
    review = {"stars": 4, "text": "private review"}
    read_json(client.put(f"/bookings/{booking['id']}/review", json=review, headers=learner.headers))
    note = {"coveredText": "private note"}
    read_json(client.put(f"/bookings/{booking['id']}/note", json=note, headers=teacher.headers))

    conversation_id = open_conversation(client, learner, teacher)
    insert_messages(client, learner, conversation_id, 1, text="private message")
    create_report(client, learner, "user", teacher.id, description="private report")

    credit_wallet(client, learner, 10_000)
    withdrawal = create_withdrawal(client, learner, 10_000, accountName="private holder")
    read_json(approve_withdrawal(client, admin, withdrawal))
    return learner
