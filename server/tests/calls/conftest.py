import pytest

from tests.bookings.helpers import create_accepted_booking
from tests.calls.helpers import send_answer, send_offer


@pytest.fixture
def accepted_booking(client, learner, teacher):
    return create_accepted_booking(client, learner, teacher, paymentMethod="cash")


@pytest.fixture
def ringing_call(accepted_booking, learner_phone, teacher_phone, conversation_id):
    """A voice call from the learner to the teacher."""
    send_offer(learner_phone, conversation_id)


@pytest.fixture
def active_call(ringing_call, teacher_phone):
    send_answer(teacher_phone)
