"""The users of one random sequence, and what its actions have created so far."""

from datetime import timedelta

from app.clock import get_bangkok_date
from tests.database import delete_all_rows
from tests.factories import ALL_HOURS, create_teacher, create_user
from tests.helpers import START_TIME, get_runtime, run_transaction
from tests.money.invariants import assert_invariants, load_snapshot
from tests.money.sequences.opening_state import create_distant_proposal, create_opening_bookings

# Few distinct starts, so that requests, series and reschedules compete for the same slots.
DAY_OFFSETS = [1, 2, 8]
WALL_TIMES = ["08:00", "09:00", "10:30", "13:00", "16:00"]
# Their totals, fees and refunds all need rounding.
PRICES_PER_HOUR_SATANG = [33_333, 50_005]
EXPECTED_INPUT_ERRORS = ["insufficient_balance", "reschedule_same_time"]


class Simulation:
    """Adds what it reached to the `coverage` set, so that the test can require depth."""

    def __init__(self, client, clock, random, coverage):
        delete_all_rows(get_runtime(client).engine)
        clock.set_time(START_TIME)
        self.client = client
        self.clock = clock
        self.random = random
        self.coverage = coverage
        self.admin = create_user(client, role="admin")
        learners = [create_user(client), create_user(client)]
        teachers = [
            create_teacher(client, rules=ALL_HOURS, prices={"piano": price_satang})
            for price_satang in PRICES_PER_HOUR_SATANG
        ]
        self.users = {user.id: user for user in [*learners, *teachers]}
        self.teacher_ids = [teacher.id for teacher in teachers]
        self.payments = []
        self.withdrawals = []
        parties = (client, learners[0], teachers[0])
        self.bank_balance_satang = create_opening_bookings(*parties)
        self.proposals = [(teachers[0].id, create_distant_proposal(*parties))]
        self.check_invariants()

    def check_invariants(self):
        self.snapshot = run_transaction(self.client, load_snapshot)
        assert_invariants(self.snapshot, self.bank_balance_satang)
        self.coverage.update(txn.reason.value for txn in self.snapshot.wallet_txns)

    def draw_boolean(self):
        return self.random.choice([True, False])

    def draw_booking(self, predicate):
        """Return a matching booking as the request helpers take it, its learner and its teacher."""
        row = self.random.choice([row for row in self.snapshot.bookings if predicate(row)])
        booking = {"id": row.id, "startAt": row.start_at}
        return booking, self.users[row.learner_id], self.users[row.teacher_id]

    def draw_start(self):
        day = get_bangkok_date(self.clock.get_time()) + timedelta(self.random.choice(DAY_OFFSETS))
        return f"{day} {self.random.choice(WALL_TIMES)}"

    def advance_clock_to_start(self, booking):
        self.clock.set_time(max(self.clock.get_time(), booking["startAt"]))

    def record_outcome(self, action_name, response):
        """Return whether the action succeeded. A refusal must come from a product rule."""
        if response.is_success:
            self.coverage.add(action_name)
            return True
        code = response.json()["code"]
        assert response.status_code == 409 or code in EXPECTED_INPUT_ERRORS, response.text
        self.coverage.add(code)
        return False
