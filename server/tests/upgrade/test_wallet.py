from tests.helpers import read_error
from tests.statements.helpers import get_year_summary, omit_zeros
from tests.upgrade.helpers import sign_in_as
from tests.wallet.helpers import pay_withdrawal, post_withdrawal


def get_year_totals(client, teacher_id):
    return omit_zeros(get_year_summary(client, sign_in_as(client, teacher_id), 2027)["totals"])


def test_statement_has_earlier_lessons_cancellations_and_reversals(upgraded_client):
    assert get_year_totals(upgraded_client, "ploy") == {
        "lessonCount": 2,
        "prepaidSatang": 150_000,
        "feeSatang": 15_000,
        "earnedSatang": 135_000,
        "withdrawnSatang": 35_000,
    }


def test_statement_has_earlier_cash_lessons(upgraded_client):
    assert get_year_totals(upgraded_client, "anan") == {
        "lessonCount": 2,
        "cashCollectedSatang": 120_000,
        "feeSatang": 12_000,
        "earnedSatang": 108_000,
    }


def test_key_of_an_earlier_withdrawal_creates_no_second_one(upgraded_client):
    teacher = sign_in_as(upgraded_client, "ploy")
    earlier_key = "18f92949ef9da2b4da3f27dd191ce4a6"

    response = post_withdrawal(upgraded_client, teacher, 15_000, idempotency_key=earlier_key)

    assert read_error(response) == (409, "idempotency_key_reused")


def test_reference_of_an_earlier_withdrawal_needs_a_confirmation(upgraded_client):
    admin = sign_in_as(upgraded_client, "nok")
    withdrawal = {"id": "requested_withdrawal"}

    response = pay_withdrawal(upgraded_client, admin, withdrawal, bankReference="KB20270226")

    assert read_error(response) == (409, "withdrawal_reference_used")
