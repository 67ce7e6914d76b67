import os
from collections import Counter

import pytest
from hypothesis import Phase, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.money.state_machine import MoneyMachine

# For a longer search, set this variable.
EXAMPLE_COUNT = int(os.environ.get("MONEY_EXAMPLE_COUNT", "5"))
EXAMPLE_TIMEOUT_SECONDS = 180
STEP_COUNT = 40
MAX_SEED_COUNT = 5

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


@pytest.mark.timeout(EXAMPLE_COUNT * EXAMPLE_TIMEOUT_SECONDS)
def test_random_actions_keep_the_money_invariants(client, clock):
    coverage = Counter()
    # Shrinking would replay hundreds of runs against the database and exceed the test timeout.
    run_settings = settings(
        max_examples=EXAMPLE_COUNT, stateful_step_count=STEP_COUNT, phases=[Phase.generate]
    )

    # Hypothesis disables a random subset of the rules in each run, so one seed can miss a state.
    for seed_value in range(MAX_SEED_COUNT):
        create_machine = seed(seed_value)(lambda: MoneyMachine(client, clock, coverage))
        run_state_machine_as_test(create_machine, settings=run_settings)
        if coverage.keys() >= REQUIRED_COVERAGE:
            break

    assert REQUIRED_COVERAGE - coverage.keys() == set()
