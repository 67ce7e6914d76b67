"""Each count includes the lookup of push tokens, which a server without a push sender skips."""

from tests.bookings.helpers import accept_booking, create_accepted_booking, create_booking
from tests.helpers import read_json, record_sql_statements


def test_request_of_a_returning_learner_runs_15_statements(client, learner, teacher):
    create_accepted_booking(client, learner, teacher)

    with record_sql_statements(client) as statements:
        create_booking(client, learner, teacher, "2027-03-08 10:00", expectedTotalSatang=60_000)

    assert len(statements) == 15


def test_acceptance_runs_18_statements(client, learner, teacher):
    booking = create_booking(client, learner, teacher)

    with record_sql_statements(client) as statements:
        read_json(accept_booking(client, teacher, booking))

    assert len(statements) == 18
