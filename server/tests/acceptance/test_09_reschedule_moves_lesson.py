from tests.bookings.helpers import (
    answer_reschedule,
    create_paid_booking,
    get_booking,
    propose_reschedule,
)
from tests.helpers import format_instant, read_json
from tests.slots.helpers import list_slot_times


def test_accepted_proposal_moves_the_lesson_and_frees_the_old_slot(client, learner, teacher):
    booking = create_paid_booking(client, learner, teacher, "2027-03-01 10:00")
    proposal = read_json(propose_reschedule(client, learner, booking, "2027-03-01 13:00"))

    answer_reschedule(client, teacher, proposal, "accept")

    assert get_booking(client, learner, booking)["startAt"] == format_instant("2027-03-01 13:00")
    free_times = list_slot_times(client, learner, teacher, "2027-03-01")
    assert free_times == ["10:00", "10:30", "11:00", "11:30"]
