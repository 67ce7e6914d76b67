"""Random sequences of every action that moves money or a lesson, sent through the API."""

from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule

from app.bookings.rules import is_awaiting_payment, is_confirmed, is_reschedulable
from app.clock import get_bangkok_date
from app.database import generate_id
from app.wallet.withdrawals import MIN_WITHDRAWAL_SATANG
from tests.admin.helpers import restore_user, suspend_user
from tests.availability.helpers import put_availability
from tests.bookings import helpers as bookings
from tests.database import delete_all_rows
from tests.factories import ALL_HOURS, create_teacher, create_user, renew_session
from tests.helpers import START_TIME, get_runtime, read_json, run_periodic_jobs, run_transaction
from tests.money.invariants import assert_invariants, load_snapshot
from tests.money.opening_state import create_distant_proposal, create_opening_bookings
from tests.money.preconditions import (
    is_payable,
    is_requested,
    is_unfinished,
    is_unfinished_series_lesson,
    is_unreported_lesson,
    require_booking,
)
from tests.payments.helpers import (
    claim_payment,
    confirm_claim,
    confirm_transfer,
    list_queued_claims,
    open_debt_payment,
    open_payment,
    reject_claim,
)
from tests.reports.helpers import post_report, resolve_report
from tests.series.helpers import cancel_lessons, list_lessons
from tests.time_off import helpers as time_off
from tests.wallet import helpers as wallet

# Few distinct starts, so that requests, series and reschedules compete for the same slots.
DAY_OFFSETS = [1, 2, 8]
WALL_TIMES = ["08:00", "09:00", "10:30", "13:00", "16:00"]
# Their totals, fees and refunds all need rounding.
PRICES_PER_HOUR_SATANG = [33_333, 50_005]
# Past the payment deadline, and past the reply deadline and the hold on an earning.
CLOCK_STEPS = [timedelta(minutes=15), timedelta(hours=26)]
STAGES = ["regenerated", "confirmed", "accepted", "requested"]
RESOLUTIONS = ["teacher_cancellation", "late_learner_cancellation", "completion", "dismiss"]
EXPECTED_INPUT_ERRORS = ["insufficient_balance", "reschedule_same_time"]
BOOKING_FIELDS = st.fixed_dictionaries(
    {
        "paymentMethod": st.sampled_from(["qr", "cash"]),
        "applyWalletCredit": st.booleans(),
        "durationMin": st.sampled_from([60, 90]),
        "weekCount": st.sampled_from([1, 3]),
    }
)


class MoneyMachine(RuleBasedStateMachine):
    """Adds what it reached to the `coverage` counter, so that the test can require depth."""

    def __init__(self, client, clock, coverage):
        super().__init__()
        delete_all_rows(get_runtime(client).engine)
        clock.set_time(START_TIME)
        self.client = client
        self.clock = clock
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
        self.proposals = []
        self.withdrawals = []
        self.bank_balance_satang = 0
        self.snapshot = run_transaction(client, load_snapshot)

    @initialize(data=st.data())
    def create_first_bookings(self, data):
        self.data = data
        learner, _, teacher, _ = self.users.values()
        self.bank_balance_satang += create_opening_bookings(self.client, learner, teacher)
        self.proposals.append((teacher.id, create_distant_proposal(self.client, learner, teacher)))

    @invariant()
    def check_snapshot(self):
        self.snapshot = run_transaction(self.client, load_snapshot)
        assert_invariants(self.snapshot, self.bank_balance_satang)

    def teardown(self):
        self.coverage.update(txn.reason.value for txn in self.snapshot.wallet_txns)

    def draw_item(self, items):
        # An index is drawn because the items hold ids, which differ when Hypothesis replays.
        return items[self.data.draw(st.integers(0, len(items) - 1))]

    def draw_booking(self, predicate):
        """Return a matching booking as the request helpers take it, its learner and its teacher."""
        row = self.draw_item([row for row in self.snapshot.bookings if predicate(row)])
        booking = {"id": row.id, "startAt": row.start_at}
        return booking, self.users[row.learner_id], self.users[row.teacher_id]

    def is_movable(self, booking):
        has_proposal = booking.pending_reschedule_id is not None
        return is_reschedulable(booking, self.clock.get_time()) and not has_proposal

    def has_movable_following(self, booking):
        return self.is_movable(booking) and any(
            row.request_id == booking.request_id
            and row.series_position > booking.series_position
            and self.is_movable(row)
            for row in self.snapshot.bookings
        )

    def draw_start(self):
        day = get_bangkok_date(self.clock.get_time()) + timedelta(self.draw_item(DAY_OFFSETS))
        return f"{day} {self.draw_item(WALL_TIMES)}"

    def record_outcome(self, action, response):
        """Return whether the action succeeded. A refusal must come from a product rule."""
        if response.is_success:
            self.coverage[action] += 1
            return True
        code = response.json()["code"]
        assert response.status_code == 409 or code in EXPECTED_INPUT_ERRORS, response.text
        self.coverage[code] += 1
        return False

    def open_payment(self, action, learner, booking):
        """Return the payment, or None if it was refused or wallet credit covered it."""
        use_wallet = self.data.draw(st.sampled_from([None, True, False]), label="use wallet")
        response = open_payment(self.client, learner, booking, applyWalletCredit=use_wallet)
        if not self.record_outcome(action, response) or response.json()["state"] != "pending":
            return None
        self.payments.append(response.json())
        return response.json()

    def send_transfer(self, payment, difference_satang=0):
        amount_satang = max(payment["amountSatang"] + difference_satang, 1)
        read_json(confirm_transfer(self.client, self.admin, payment, generate_id(), amount_satang))
        self.bank_balance_satang += amount_satang

    def advance_clock_to_start(self, booking):
        self.clock.set_time(max(self.clock.get_time(), booking["startAt"]))

    def accept_request(self, learner, teacher, booking, stage):
        response = bookings.accept_booking(self.client, teacher, booking)
        if self.record_outcome("accept", response) and response.json()["nextStatus"] is None:
            payment = self.open_payment("open_qr", learner, booking)
            if payment and stage == "confirmed":
                self.send_transfer(payment)
            elif payment and stage == "regenerated":
                self.regenerate_payment(learner, booking, payment)

    def regenerate_payment(self, learner, booking, payment):
        self.clock.advance_time(timedelta(minutes=15))
        difference_satang = self.data.draw(st.sampled_from([None, 0, -100]), label="pay late")
        if difference_satang is not None:
            self.send_transfer(payment, difference_satang)
        self.open_payment("regenerate", learner, booking)

    @rule(fields=BOOKING_FIELDS, stage=st.sampled_from(STAGES), request_count=st.integers(1, 2))
    def request_lessons(self, fields, stage, request_count):
        """Requests for one slot continue to `stage` at once, which saves steps for later states."""
        teacher = self.users[self.draw_item(self.teacher_ids)]
        learner = self.draw_item([user for user in self.users.values() if user != teacher])
        arguments = (self.client, learner, teacher, self.draw_start())
        responses = [
            bookings.request_booking(*arguments, learnerCount=index + 1, **fields)
            for index in range(request_count)
        ]
        action = "request_series" if fields["weekCount"] > 1 else "request"
        for response in responses:
            if self.record_outcome(action, response) and stage != "requested":
                self.accept_request(learner, teacher, response.json(), stage)

    @require_booking(is_requested)
    @rule(action=st.sampled_from(["accept", "decline"]))
    def answer_request(self, action):
        booking, _, teacher = self.draw_booking(is_requested)
        response = bookings.post_booking_action(self.client, teacher, booking, action)
        self.record_outcome(action, response)

    @require_booking(is_awaiting_payment)
    @rule(difference_satang=st.sampled_from([0, -100, 100]))
    def pay_booking(self, difference_satang):
        booking, learner, _ = self.draw_booking(is_awaiting_payment)
        if payment := self.open_payment("pay", learner, booking):
            self.send_transfer(payment, difference_satang)

    @require_booking(is_payable)
    @rule(delay_min=st.sampled_from([0, 40]), is_found=st.booleans())
    def claim_and_check_payment(self, delay_min, is_found):
        booking, learner, _ = self.draw_booking(is_payable)
        if not (payment := self.open_payment("open_qr", learner, booking)):
            return
        read_json(claim_payment(self.client, learner, payment))
        self.clock.advance_time(timedelta(minutes=delay_min))
        [claim] = list_queued_claims(self.client, self.admin)
        if is_found:
            read_json(confirm_claim(self.client, self.admin, claim, generate_id()))
            self.bank_balance_satang += claim["amountSatang"]
        else:
            read_json(reject_claim(self.client, self.admin, claim))
        self.coverage["check_claim"] += 1

    @require_booking(is_payable)
    @rule()
    def cancel_overdue_booking(self):
        booking, *parties = self.draw_booking(is_payable)
        self.clock.advance_time(timedelta(minutes=15))
        response = bookings.cancel_booking(self.client, self.draw_item(parties), booking)
        self.record_outcome("cancel_overdue", response)

    @precondition(lambda self: self.payments)
    @rule()
    def pay_saved_qr(self):
        """The QR may have expired, been paid or been replaced since it was saved."""
        self.send_transfer(self.draw_item(self.payments))

    @require_booking(is_unfinished)
    @rule(duration=st.sampled_from(CLOCK_STEPS), run_jobs=st.booleans())
    def advance_clock(self, duration, run_jobs):
        self.clock.advance_time(duration)
        if run_jobs:
            run_periodic_jobs(self.client)

    @require_booking(is_payable)
    @rule()
    def expire_and_regenerate(self):
        booking, learner, _ = self.draw_booking(is_payable)
        if payment := self.open_payment("open_qr", learner, booking):
            self.regenerate_payment(learner, booking, payment)

    @precondition(lambda self: any(map(self.is_movable, self.snapshot.bookings)))
    @rule(is_answer_delayed=st.booleans())
    def propose_reschedule(self, is_answer_delayed):
        booking, learner, teacher = self.draw_booking(self.is_movable)
        response = bookings.propose_reschedule(self.client, learner, booking, self.draw_start())
        if self.record_outcome("propose", response):
            self.proposals.append((teacher.id, response.json()))
            if not is_answer_delayed:
                self.accept_reschedule()

    @precondition(lambda self: any(map(self.has_movable_following, self.snapshot.bookings)))
    @rule(is_answer_delayed=st.booleans())
    def move_following_lessons(self, is_answer_delayed):
        booking, learner, teacher = self.draw_booking(self.has_movable_following)
        arguments = (self.client, learner, booking, self.draw_start())
        response = bookings.propose_reschedule(*arguments, includeFollowing=True)
        if not self.record_outcome("propose_series", response):
            return
        if is_answer_delayed:
            self.proposals.append((teacher.id, response.json()))
        else:
            answer = bookings.answer_reschedule(self.client, teacher, response.json(), "accept")
            self.record_outcome("move_series", answer)

    @require_booking(is_unfinished_series_lesson)
    @rule()
    def cancel_ticked_lessons(self):
        booking, *parties = self.draw_booking(is_unfinished_series_lesson)
        user = self.draw_item(parties)
        lessons = [
            lesson
            for lesson in list_lessons(self.client, user, booking)
            if lesson["id"] == booking["id"] or self.data.draw(st.booleans(), label="tick")
        ]
        refund_satang = sum(lesson["cancellationRefundSatang"] for lesson in lessons)
        self.record_outcome(
            "cancel_ticked", cancel_lessons(self.client, user, lessons, refund_satang)
        )

    @precondition(lambda self: self.proposals)
    @rule()
    def accept_reschedule(self):
        teacher_id, proposal = self.proposals.pop()
        teacher = self.users[teacher_id]
        response = bookings.answer_reschedule(self.client, teacher, proposal, "accept")
        self.record_outcome("reschedule", response)

    @require_booking(is_unfinished)
    @rule(is_late=st.booleans())
    def cancel_booking(self, is_late):
        booking, *parties = self.draw_booking(is_unfinished)
        if is_late:
            self.advance_clock_to_start(booking)
        response = bookings.cancel_booking(self.client, self.draw_item(parties), booking)
        self.record_outcome("cancel", response)

    @require_booking(is_unfinished)
    @rule(day_count=st.sampled_from([2, 9]), kept_count=st.integers(0, 1))
    def take_time_off(self, day_count, kept_count):
        """Send it twice, as a retry would. The hours then reopen, for the rules that follow."""
        _, _, teacher = self.draw_booking(is_unfinished)
        today = get_bangkok_date(self.clock.get_time())
        arguments = (self.client, teacher, str(today), str(today + timedelta(day_count)))
        lessons = time_off.list_covered_lessons(*arguments)[kept_count:]
        for _ in range(2):
            time_off.take_time_off(*arguments, cancel=lessons)
        self.coverage.update(f"time_off_{lesson['status']}" for lesson in lessons)
        read_json(put_availability(self.client, teacher, rules=ALL_HOURS))

    @require_booking(is_confirmed)
    @rule(is_completed=st.booleans())
    def teach_lesson(self, is_completed):
        booking, _, teacher = self.draw_booking(is_confirmed)
        next_status = bookings.get_booking(self.client, teacher, booking)["nextStatus"]
        final_status = "completed" if is_completed else next_status
        bookings.advance_booking_to(self.client, teacher, booking, final_status)
        self.coverage[final_status] += 1

    @precondition(lambda self: any(row.balance_satang for row in self.snapshot.wallets))
    @rule()
    def withdraw_or_settle_debt(self):
        user_ids = {row.user_id for row in self.snapshot.wallets if row.balance_satang}
        user = self.draw_item([user for user in self.users.values() if user.id in user_ids])
        summary = wallet.get_wallet(self.client, user)
        if summary["debtSatang"] > 0:
            self.send_transfer(read_json(open_debt_payment(self.client, user)))
            return
        max_amount_satang = max(summary["spendableSatang"], MIN_WITHDRAWAL_SATANG)
        amount_satang = self.draw_item([MIN_WITHDRAWAL_SATANG, max_amount_satang])
        response = wallet.post_withdrawal(self.client, user, amount_satang)
        if self.record_outcome("withdraw", response):
            self.withdrawals.append(response.json())

    @precondition(lambda self: self.withdrawals)
    @rule(is_approved=st.booleans())
    def decide_withdrawal(self, is_approved):
        withdrawal = self.withdrawals.pop()
        if is_approved:
            read_json(wallet.pay_withdrawal(self.client, self.admin, withdrawal))
            self.bank_balance_satang -= withdrawal["amountSatang"]
        else:
            read_json(wallet.reject_withdrawal(self.client, self.admin, withdrawal))
        self.coverage["decide_withdrawal"] += 1

    @require_booking(is_unreported_lesson)
    @rule(resolution=st.sampled_from([*RESOLUTIONS, None]))
    def report_booking(self, resolution):
        booking, *parties = self.draw_booking(is_unreported_lesson)
        self.advance_clock_to_start(booking)
        response = post_report(self.client, self.draw_item(parties), "booking", booking["id"])
        if self.record_outcome("report", response) and resolution is not None:
            read_json(resolve_report(self.client, self.admin, response.json(), resolution))

    @precondition(lambda self: self.snapshot.open_reports)
    @rule(resolution=st.sampled_from(RESOLUTIONS))
    def resolve_open_report(self, resolution):
        report = {"id": self.draw_item(self.snapshot.open_reports).id}
        self.record_outcome("resolve", resolve_report(self.client, self.admin, report, resolution))

    @require_booking(is_unfinished)
    @rule()
    def suspend_and_restore(self):
        _, *parties = self.draw_booking(is_unfinished)
        user = self.draw_item(parties)
        self.record_outcome("suspend", suspend_user(self.client, self.admin, user))
        read_json(restore_user(self.client, self.admin, user))
        self.users[user.id] = renew_session(self.client, user)
