"""Actions that end in a decision of staff about a booking or an account."""

from tests.admin.helpers import restore_user, suspend_user
from tests.factories import renew_session
from tests.helpers import read_json
from tests.money.sequences.preconditions import is_unfinished, is_unreported_lesson
from tests.reports.helpers import post_report, resolve_report

RESOLUTIONS = ["teacher_cancellation", "late_learner_cancellation", "completion", "dismiss"]


def report_booking(simulation):
    client, admin = simulation.client, simulation.admin
    booking, *parties = simulation.draw_booking(is_unreported_lesson)
    resolution = simulation.random.choice([*RESOLUTIONS, None])
    simulation.advance_clock_to_start(booking)
    response = post_report(client, simulation.random.choice(parties), "booking", booking["id"])
    if simulation.record_outcome("report", response) and resolution is not None:
        read_json(resolve_report(client, admin, response.json(), resolution))


def resolve_open_report(simulation):
    report = {"id": simulation.random.choice(simulation.snapshot.open_reports).id}
    resolution = simulation.random.choice(RESOLUTIONS)
    response = resolve_report(simulation.client, simulation.admin, report, resolution)
    simulation.record_outcome("resolve", response)


def suspend_and_restore(simulation):
    client, admin = simulation.client, simulation.admin
    _, *parties = simulation.draw_booking(is_unfinished)
    user = simulation.random.choice(parties)
    simulation.record_outcome("suspend", suspend_user(client, admin, user))
    read_json(restore_user(client, admin, user))
    simulation.users[user.id] = renew_session(client, user)
