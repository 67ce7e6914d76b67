"""Actions that take a lesson from its request to its end."""

from datetime import timedelta
from functools import partial

from app.bookings.rules import is_confirmed
from tests.bookings import helpers as bookings
from tests.helpers import run_periodic_jobs
from tests.money.sequences.payment_actions import open_payment, regenerate_payment, send_transfer
from tests.money.sequences.preconditions import has_movable_following, is_movable, is_requested

STAGES = ["regenerated", "confirmed", "accepted", "requested"]
# Past the payment deadline, and past the reply deadline and the hold on an earning.
CLOCK_STEPS = [timedelta(minutes=15), timedelta(hours=26)]


def accept_request(simulation, learner, teacher, booking, stage):
    response = bookings.accept_booking(simulation.client, teacher, booking)
    if simulation.record_outcome("accept", response) and response.json()["nextStatus"] is None:
        payment = open_payment(simulation, "open_qr", learner, booking)
        if payment and stage == "confirmed":
            send_transfer(simulation, payment)
        elif payment and stage == "regenerated":
            regenerate_payment(simulation, learner, booking, payment)


def request_lessons(simulation):
    """Requests for one slot continue to a stage at once, which saves steps for later states."""
    random = simulation.random
    fields = {
        "paymentMethod": random.choice(["qr", "cash"]),
        "applyWalletCredit": simulation.draw_boolean(),
        "durationMin": random.choice([60, 90]),
        "weekCount": random.choice([1, 3]),
    }
    stage = random.choice(STAGES)
    teacher = simulation.users[random.choice(simulation.teacher_ids)]
    learner = random.choice([user for user in simulation.users.values() if user != teacher])
    arguments = (simulation.client, learner, teacher, simulation.draw_start())
    responses = [
        bookings.request_booking(*arguments, learnerCount=index + 1, **fields)
        for index in range(random.randint(1, 2))
    ]
    action_name = "request_series" if fields["weekCount"] > 1 else "request"
    for response in responses:
        if simulation.record_outcome(action_name, response) and stage != "requested":
            accept_request(simulation, learner, teacher, response.json(), stage)


def answer_request(simulation):
    booking, _, teacher = simulation.draw_booking(is_requested)
    answer = simulation.random.choice(["accept", "decline"])
    response = bookings.post_booking_action(simulation.client, teacher, booking, answer)
    simulation.record_outcome(answer, response)


def accept_reschedule(simulation):
    teacher_id, proposal = simulation.proposals.pop()
    teacher = simulation.users[teacher_id]
    response = bookings.answer_reschedule(simulation.client, teacher, proposal, "accept")
    simulation.record_outcome("reschedule", response)


def propose_reschedule(simulation):
    booking, learner, teacher = simulation.draw_booking(partial(is_movable, simulation.snapshot))
    new_start = simulation.draw_start()
    response = bookings.propose_reschedule(simulation.client, learner, booking, new_start)
    if simulation.record_outcome("propose", response):
        simulation.proposals.append((teacher.id, response.json()))
        if simulation.draw_boolean():
            accept_reschedule(simulation)


def move_following_lessons(simulation):
    predicate = partial(has_movable_following, simulation.snapshot)
    booking, learner, teacher = simulation.draw_booking(predicate)
    arguments = (simulation.client, learner, booking, simulation.draw_start())
    response = bookings.propose_reschedule(*arguments, includeFollowing=True)
    if not simulation.record_outcome("propose_series", response):
        return
    if simulation.draw_boolean():
        simulation.proposals.append((teacher.id, response.json()))
    else:
        answer = bookings.answer_reschedule(simulation.client, teacher, response.json(), "accept")
        simulation.record_outcome("move_series", answer)


def teach_lesson(simulation):
    booking, _, teacher = simulation.draw_booking(is_confirmed)
    next_status = bookings.get_booking(simulation.client, teacher, booking)["nextStatus"]
    final_status = simulation.random.choice([next_status, "completed"])
    bookings.advance_booking_to(simulation.client, teacher, booking, final_status)


def advance_clock(simulation):
    simulation.clock.advance_time(simulation.random.choice(CLOCK_STEPS))
    if simulation.draw_boolean():
        run_periodic_jobs(simulation.client)
