import pytest

from tests.blocks.helpers import block_user
from tests.bookings.helpers import (
    MONDAY_10,
    advance_booking,
    answer_reschedule,
    cancel_booking,
    create_accepted_booking,
    create_booking,
    create_paid_booking,
    get_booking,
    move_booking,
    propose_reschedule,
)
from tests.helpers import (
    format_instant,
    open_socket,
    parse_bangkok_time,
    read_error,
    read_json,
    receive_event,
    run_periodic_jobs,
)
from tests.notifications.helpers import list_notification_kinds

MONDAY_13 = "2027-03-01 13:00"


@pytest.fixture
def booking(client, learner, teacher):
    return create_accepted_booking(client, learner, teacher, MONDAY_10, paymentMethod="cash")


@pytest.fixture
def paid_booking(client, learner, teacher):
    return create_paid_booking(client, learner, teacher)


@pytest.fixture
def proposal(client, learner, booking):
    return read_json(propose_reschedule(client, learner, booking, MONDAY_13))


def test_old_time_can_be_booked_after_a_move(client, learner, other_learner, teacher, booking):
    move_booking(client, learner, teacher, booking, MONDAY_13)

    other_booking = create_accepted_booking(client, other_learner, teacher, MONDAY_10)

    assert other_booking["status"] == "accepted"


def test_booking_does_not_conflict_with_itself(client, learner, teacher, booking):
    proposal = read_json(propose_reschedule(client, teacher, booking, "2027-03-01 10:30"))

    assert read_json(answer_reschedule(client, learner, proposal, "accept"))["state"] == "accepted"


def test_taken_time_cannot_be_proposed(client, learner, other_learner, teacher, booking):
    create_accepted_booking(client, other_learner, teacher, MONDAY_13)

    response = propose_reschedule(client, learner, booking, MONDAY_13)

    assert read_error(response) == (409, "slot_taken")


def test_slot_is_checked_again_on_acceptance(client, other_learner, teacher, proposal):
    create_accepted_booking(client, other_learner, teacher, MONDAY_13)

    assert read_error(answer_reschedule(client, teacher, proposal, "accept")) == (409, "slot_taken")


def test_current_time_cannot_be_proposed(client, learner, booking):
    response = propose_reschedule(client, learner, booking, MONDAY_10)

    assert read_error(response) == (422, "reschedule_same_time")


def test_second_pending_proposal_is_refused(client, teacher, booking, proposal):
    response = propose_reschedule(client, teacher, booking, "2027-03-01 12:00")

    assert read_error(response) == (409, "reschedule_pending")


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_proposer_cannot_answer(client, learner, proposal, action):
    assert read_error(answer_reschedule(client, learner, proposal, action)) == (403, "forbidden")


def test_blocked_party_cannot_propose(client, learner, teacher, booking):
    block_user(client, teacher, learner)

    response = propose_reschedule(client, learner, booking, MONDAY_13)

    assert read_error(response) == (403, "user_blocked")


def test_only_the_proposer_can_withdraw(client, teacher, proposal):
    response = answer_reschedule(client, teacher, proposal, "withdraw")

    assert read_error(response) == (403, "forbidden")


def test_third_party_cannot_answer(client, other_learner, proposal):
    response = answer_reschedule(client, other_learner, proposal, "accept")

    assert read_error(response) == (404, "not_found")


def test_declined_proposal_keeps_the_time(client, learner, teacher, booking, proposal):
    answer_reschedule(client, teacher, proposal, "decline")

    booking = get_booking(client, learner, booking)
    assert (booking["startAt"], booking["pendingReschedule"]) == (format_instant(MONDAY_10), None)
    assert list_notification_kinds(client, learner)[-1] == "reschedule_declined"


def test_withdrawn_proposal_cannot_be_accepted(client, learner, teacher, proposal):
    answer_reschedule(client, learner, proposal, "withdraw")

    response = answer_reschedule(client, teacher, proposal, "accept")

    assert read_error(response) == (409, "reschedule_closed")


def test_proposal_lapses_on_travelling(client, clock, teacher, booking, proposal):
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))

    response = advance_booking(client, teacher, booking, "travelling")

    assert read_json(response)["pendingReschedule"] is None


def test_proposal_lapses_on_cancellation(client, learner, teacher, booking, proposal):
    cancel_booking(client, learner, booking)

    response = answer_reschedule(client, teacher, proposal, "accept")

    assert read_error(response) == (409, "reschedule_closed")


@pytest.mark.parametrize(("start", "new_start"), [(MONDAY_10, MONDAY_13), (MONDAY_13, MONDAY_10)])
def test_proposal_lapses_when_either_time_passes(client, clock, learner, teacher, start, new_start):
    booking = create_paid_booking(client, learner, teacher, start)
    proposal = read_json(propose_reschedule(client, learner, booking, new_start))

    clock.set_time(parse_bangkok_time(MONDAY_10))

    assert get_booking(client, teacher, booking)["pendingReschedule"] is None
    response = answer_reschedule(client, teacher, proposal, "accept")
    assert read_error(response) == (409, "reschedule_closed")


def test_job_announces_a_lapsed_proposal(client, clock, learner, booking, proposal):
    clock.set_time(parse_bangkok_time(MONDAY_10))

    with open_socket(client, learner) as socket:
        run_periodic_jobs(client)

        assert receive_event(socket, "booking.status")["bookingId"] == booking["id"]


def test_travelling_lesson_cannot_be_moved(client, clock, learner, teacher, booking):
    clock.set_time(parse_bangkok_time("2027-03-01 09:00"))
    advance_booking(client, teacher, booking, "travelling")

    response = propose_reschedule(client, learner, booking, MONDAY_13)

    assert read_error(response) == (409, "reschedule_unavailable")


def test_moved_request_expires_at_its_new_start(client, clock, learner, teacher):
    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))
    booking = create_booking(client, learner, teacher, MONDAY_13)

    move_booking(client, learner, teacher, booking, MONDAY_10)

    assert get_booking(client, learner, booking)["expiresAt"] == format_instant(MONDAY_10)


def test_proposal_says_that_it_restores_free_cancellation(
    client, clock, learner, teacher, paid_booking
):
    clock.set_time(parse_bangkok_time("2027-03-01 08:00"))

    propose_reschedule(client, learner, paid_booking, "2027-03-08 10:00")

    pending_reschedule = get_booking(client, teacher, paid_booking)["pendingReschedule"]
    assert pending_reschedule["freeCancellationChange"] == "restores"


def test_preview_says_that_a_move_ends_free_cancellation(client, learner, paid_booking):
    response = client.get(
        f"/bookings/{paid_booking['id']}/reschedule-preview",
        params={"newStartAt": format_instant("2027-02-27 09:00")},
        headers=learner.headers,
    )

    assert read_json(response)["freeCancellationChange"] == "ends"
