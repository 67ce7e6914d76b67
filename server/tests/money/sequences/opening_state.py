"""A sequence's first rows, with which most actions apply at once and few sequences suffice."""

from tests.bookings import helpers as bookings
from tests.helpers import read_json
from tests.reports.helpers import create_report


def create_opening_bookings(client, learner, teacher):
    """Create a booking in each main state, and return the satang paid for them by QR."""
    parties = (client, learner, teacher)
    completed_booking = bookings.create_completed_booking(*parties, "2027-02-26 10:00")
    create_report(client, learner, "booking", completed_booking["id"])
    bookings.create_booking(*parties, "2027-02-28 08:00")
    bookings.create_accepted_booking(*parties, "2027-02-28 09:00")
    bookings.create_accepted_booking(*parties, "2027-02-27 09:00", paymentMethod="cash")
    series = bookings.create_paid_booking(*parties, "2027-02-27 13:00", weekCount=2)
    return completed_booking["totalSatang"] + 2 * series["totalSatang"]


def create_distant_proposal(client, learner, teacher):
    """Return a proposal that does not lapse when a rule advances the clock by days."""
    booking = bookings.create_accepted_booking(
        client, learner, teacher, "2027-04-01 09:00", paymentMethod="cash"
    )
    return read_json(bookings.propose_reschedule(client, learner, booking, "2027-04-02 09:00"))
