"""What must hold after every commit, computed from the rows without the application's formulas."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import combinations

from sqlmodel import select

from app.bookings.models import Booking
from app.clock import get_bangkok_date
from app.ledger.models import DailyEarning, EscrowEntry, FeeEntry, Wallet, WalletTxn
from app.ledger.receipts import Receipt
from app.reports.models import Report
from app.statements.schemas import YearSummary
from app.statements.service import get_year_summary
from app.teachers.models import TeacherProfile
from app.wallet.reconciliation import reconcile_ledger
from app.wallet.schemas import LedgerReconciliation
from tests.helpers import START_TIME

FINAL_STATUSES = ("completed", "declined", "cancelled", "expired")
LESSON_BUFFER = timedelta(minutes=30)


@dataclass(frozen=True)
class Snapshot:
    now: datetime
    ledger: LedgerReconciliation
    bookings: list[Booking]
    wallets: list[Wallet]
    wallet_txns: list[WalletTxn]
    escrow_entries: list[EscrowEntry]
    fee_entries: list[FeeEntry]
    summaries_by_teacher: dict[str, YearSummary]
    daily_earnings: list[DailyEarning]
    open_reports: list[Report]
    receipts: list[Receipt]


def load_snapshot(transaction):
    def list_rows(statement):
        return transaction.session.exec(statement).all()

    return Snapshot(
        now=transaction.now,
        ledger=reconcile_ledger(transaction),
        bookings=list_rows(select(Booking).order_by(Booking.id)),
        receipts=list_rows(select(Receipt)),
        wallets=list_rows(select(Wallet)),
        wallet_txns=list_rows(select(WalletTxn)),
        escrow_entries=list_rows(select(EscrowEntry)),
        fee_entries=list_rows(select(FeeEntry)),
        summaries_by_teacher={
            teacher_id: get_year_summary(transaction, teacher_id, START_TIME.year)
            for teacher_id in list_rows(select(TeacherProfile.user_id))
        },
        daily_earnings=list_rows(select(DailyEarning)),
        open_reports=list_rows(select(Report).where(Report.state == "open").order_by(Report.id)),
    )


def sum_satang_by(rows, key_name):
    totals = Counter()
    for row in rows:
        totals[getattr(row, key_name)] += row.amount_satang
    return totals


def assert_escrow_holds_only_unfinished_bookings(snapshot):
    escrow_satang = sum_satang_by(snapshot.escrow_entries, "booking_id")
    for booking in snapshot.bookings:
        expected_satang = 0 if booking.status in FINAL_STATUSES else booking.prepaid_satang
        assert escrow_satang[booking.id] == expected_satang, booking


def assert_confirmed_qr_bookings_are_fully_prepaid(snapshot):
    for booking in snapshot.bookings:
        if booking.request.payment_method == "qr" and booking.confirmed_at is not None:
            assert booking.prepaid_satang == booking.total_satang, booking


def is_holding_slot(booking, now):
    expires_at = booking.request.expires_at
    is_overdue = expires_at is not None and expires_at <= now
    return booking.status not in ("requested", *FINAL_STATUSES) and not is_overdue


def assert_lessons_never_overlap(snapshot):
    lessons = [booking for booking in snapshot.bookings if is_holding_slot(booking, snapshot.now)]
    lessons.sort(key=lambda lesson: lesson.start_at)
    for earlier, later in combinations(lessons, 2):
        if earlier.teacher_id == later.teacher_id:
            assert earlier.end_at + LESSON_BUFFER <= later.start_at, (earlier, later)


def assert_balances_match_their_rows(snapshot):
    row_satang = sum_satang_by(snapshot.wallet_txns, "user_id")
    for wallet in snapshot.wallets:
        assert wallet.balance_satang == row_satang[wallet.user_id], wallet


def assert_debt_comes_only_from_cash_or_a_reversal(snapshot):
    debt_reasons = ("cash_collected", "refund_reversal", "earning_reversal")
    debtor_ids = {txn.user_id for txn in snapshot.wallet_txns if txn.reason in debt_reasons}
    for wallet in snapshot.wallets:
        assert wallet.balance_satang >= 0 or wallet.user_id in debtor_ids, wallet


def calculate_gross_satang(booking):
    """Return what the teacher and the platform share."""
    if booking.status == "completed":
        return booking.total_satang
    if booking.status == "cancelled" and booking.refund_satang < booking.prepaid_satang:
        return booking.prepaid_satang // 2
    return 0


def assert_earnings_and_fees_match_the_bookings(snapshot):
    expected_fees_satang = 0
    expected_earned_satang = Counter()
    for booking in snapshot.bookings:
        gross_satang = calculate_gross_satang(booking)
        fee_satang = (gross_satang + 5) // 10  # 10%, rounded half up.
        expected_fees_satang += fee_satang
        expected_earned_satang[booking.teacher_id] += gross_satang - fee_satang

    earned_satang = {wallet.user_id: wallet.total_earned_satang for wallet in snapshot.wallets}
    assert snapshot.ledger.platform_fees_satang == expected_fees_satang
    assert Counter(earned_satang) == expected_earned_satang
    assert sum_satang_by(snapshot.daily_earnings, "teacher_id") == expected_earned_satang


def sum_satang_by_month(rows, sign=1):
    totals = Counter()
    for row in rows:
        totals[get_bangkok_date(row.created_at).replace(day=1)] += sign * row.amount_satang
    return totals


def assert_statement_matches_the_ledger(snapshot, teacher_id, summary):
    def get_monthly_values(name):
        return Counter({month.start_date: getattr(month.totals, name) for month in summary.months})

    def list_txns(txn_type):
        return [
            row for row in snapshot.wallet_txns if (row.user_id, row.type) == (teacher_id, txn_type)
        ]

    bookings = {row.id: row for row in snapshot.bookings if row.teacher_id == teacher_id}
    fee_entries = [row for row in snapshot.fee_entries if row.booking_id in bookings]
    assert get_monthly_values("fee_satang") == sum_satang_by_month(fee_entries)
    assert get_monthly_values("earned_satang") == sum_satang_by_month(list_txns("earning"))
    assert get_monthly_values("cash_collected_satang") == sum_satang_by_month(
        list_txns("payout"), -1
    )
    assert get_monthly_values("withdrawn_satang") == sum_satang_by_month(
        list_txns("withdrawal"), -1
    )

    settled_bookings = [
        row for row in bookings.values() if row.status in ("completed", "cancelled")
    ]
    assert summary.totals.lesson_count == sum(row.status == "completed" for row in settled_bookings)
    assert summary.totals.prepaid_satang == sum(
        row.prepaid_satang - row.refund_satang for row in settled_bookings
    )


def assert_open_reports_match_the_held_bookings(snapshot):
    held_ids = {booking.id for booking in snapshot.bookings if booking.has_open_report}
    assert held_ids == {report.target_id for report in snapshot.open_reports}


def assert_receipts_match_the_transfers(snapshot):
    qr_satang = sum(receipt.amount_satang for receipt in snapshot.receipts if receipt.payment_id)
    assert qr_satang == snapshot.ledger.qr_received_satang


def assert_request_states_match_their_lessons(snapshot):
    pending_request_ids = {lesson.request_id for lesson in snapshot.bookings if lesson.is_pending}
    for booking in snapshot.bookings:
        request = booking.request
        assert (request.expires_at is not None) == (request.id in pending_request_ids), request
        assert booking.confirmed_at is None or request.state == "confirmed", booking
        assert (booking.tab == "upcoming") != booking.is_final, booking


def assert_invariants(snapshot, bank_balance_satang):
    """`bank_balance_satang` is the test's own count of the transfers in and out."""
    assert snapshot.ledger.is_balanced, snapshot.ledger
    assert snapshot.ledger.allocated_satang == bank_balance_satang
    assert_escrow_holds_only_unfinished_bookings(snapshot)
    assert_confirmed_qr_bookings_are_fully_prepaid(snapshot)
    assert_receipts_match_the_transfers(snapshot)
    assert_request_states_match_their_lessons(snapshot)
    assert_lessons_never_overlap(snapshot)
    assert_balances_match_their_rows(snapshot)
    assert_debt_comes_only_from_cash_or_a_reversal(snapshot)
    assert_earnings_and_fees_match_the_bookings(snapshot)
    assert_open_reports_match_the_held_bookings(snapshot)
    for teacher_id, summary in snapshot.summaries_by_teacher.items():
        assert_statement_matches_the_ledger(snapshot, teacher_id, summary)
