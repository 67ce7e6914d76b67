import os
from random import Random

import pytest

from tests.money.sequences.actions import list_applicable_actions
from tests.money.sequences.simulation import Simulation

# For a longer search, set this variable.
MIN_SEQUENCE_COUNT = int(os.environ.get("MONEY_EXAMPLE_COUNT", "5"))
MAX_SEQUENCE_COUNT = MIN_SEQUENCE_COUNT + 20
SEQUENCE_TIMEOUT_SECONDS = 40
STEP_COUNT = 40

# Successful actions, refusals and ledger reasons without which a passing run would prove little.
REQUIRED_COVERAGE = {
    "request_series",
    "slot_taken",
    "lesson_payment",
    "late_payment",
    "partial_payment",
    "regenerate",
    "check_claim",
    "cancel_overdue",
    "reschedule",
    "move_series",
    "cancel_ticked",
    "time_off_paid",
    "cancellation_earning",
    "lesson_earning",
    "cash_collected",
    "withdraw",
    "earning_reversal",
    "suspend",
}


def run_sequence(simulation):
    for _ in range(STEP_COUNT):
        action = simulation.random.choice(list_applicable_actions(simulation))
        # pytest shows the output of a test that fails.
        print(action.__name__)
        action(simulation)
        simulation.check_invariants()


@pytest.mark.timeout(MAX_SEQUENCE_COUNT * SEQUENCE_TIMEOUT_SECONDS)
def test_random_actions_keep_the_money_invariants(client, clock):
    coverage = set()

    for seed in range(MAX_SEQUENCE_COUNT):
        if seed >= MIN_SEQUENCE_COUNT and coverage >= REQUIRED_COVERAGE:
            break
        print(f"{seed=}")
        run_sequence(Simulation(client, clock, Random(seed), coverage))

    assert REQUIRED_COVERAGE - coverage == set()
