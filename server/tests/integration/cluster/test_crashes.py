from datetime import timedelta

import pytest

from app.clock import get_bangkok_date
from tests.bookings.helpers import create_booking
from tests.factories import ALL_HOURS, create_teacher, create_user
from tests.helpers import run_transaction
from tests.integration.cluster.workload import Workload, list_stored_writes
from tests.integration.processes import wait_until
from tests.money.invariants import assert_invariants, load_snapshot
from tests.notifications.helpers import list_notification_kinds

pytestmark = pytest.mark.integration

LEARNER_COUNT = 6


@pytest.fixture
def teacher(client):
    """Reads Thai, so every message from a learner goes to the translator."""
    return create_teacher(client, language="th", rules=ALL_HOURS)


@pytest.mark.parametrize("process_name", ["redis", "first_instance", "mysql"])
def test_crash_under_load_loses_no_write_and_breaks_no_invariant(
    cluster, client, settings, teacher, process_name
):
    learners = [create_user(client) for _ in range(LEARNER_COUNT)]
    workload = Workload(settings, teacher)
    with workload.run_learners(learners):
        workload.wait_for_rounds_on_each_instance()

        cluster.kill_process(process_name)
        cluster.start_process(process_name)

        workload.wait_for_rounds_on_each_instance()
    workload.resend_unacknowledged_webhooks()

    assert workload.acknowledged_writes - list_stored_writes(client) == set()
    bank_balance_satang = sum(transfer["amountSatang"] for transfer in workload.transfers)
    assert_invariants(run_transaction(client, load_snapshot), bank_balance_satang)


def test_schedulers_of_two_instances_expire_a_request_once(client, clock, learner, teacher):
    now = clock.get_time()
    lesson_day = get_bangkok_date(now) + timedelta(days=3)
    clock.set_time(now - timedelta(hours=24))

    create_booking(client, learner, teacher, f"{lesson_day} 10:00")

    assert wait_until(lambda: list_notification_kinds(client, learner)) == ["booking_expired"]
