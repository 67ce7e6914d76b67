from datetime import timedelta

import pytest

from tests.factories import renew_session
from tests.helpers import read_error, read_json
from tests.recovery.helpers import NEW_PHONE, change_identifier, replace_identifier
from tests.wallet.helpers import (
    approve_withdrawal,
    create_withdrawal,
    credit_wallet,
    get_staff_withdrawal,
    get_wallet,
    post_withdrawal,
    reject_withdrawal,
    take_withdrawal,
)


@pytest.fixture
def payee(client, user):
    credit_wallet(client, user, 50_000)
    return user


@pytest.fixture
def withdrawal(client, payee):
    """Requested before the change."""
    return create_withdrawal(client, payee, 10_000)


def test_withdrawal_is_refused_until_72_hours_after_a_change(client, clock, payee):
    change_identifier(client, payee, NEW_PHONE)

    clock.advance_time(timedelta(hours=72, seconds=-1))

    assert read_error(post_withdrawal(client, payee, 10_000)) == (409, "withdrawals_held")


def test_hold_ends_after_72_hours(client, clock, payee):
    change_identifier(client, payee, NEW_PHONE)

    clock.advance_time(timedelta(hours=72))

    assert get_wallet(client, payee)["withdrawalsHeldUntil"] is None
    assert post_withdrawal(client, payee, 10_000).status_code == 201


def test_wallet_names_the_end_of_the_hold_after_a_staff_replacement(client, admin, payee):
    replace_identifier(client, admin, payee, NEW_PHONE)

    wallet = get_wallet(client, renew_session(client, payee))

    assert wallet["withdrawalsHeldUntil"] == "2027-03-01T02:00:00Z"


def test_staff_cannot_take_a_held_withdrawal(client, admin, payee, withdrawal):
    change_identifier(client, payee, NEW_PHONE)

    assert read_error(take_withdrawal(client, admin, withdrawal)) == (409, "withdrawals_held")


def test_staff_see_the_end_of_the_hold(client, admin, payee, withdrawal):
    change_identifier(client, payee, NEW_PHONE)

    assert get_staff_withdrawal(client, admin, withdrawal)["heldUntil"] == "2027-03-01T02:00:00Z"


def test_staff_can_reject_a_held_withdrawal(client, admin, payee, withdrawal):
    change_identifier(client, payee, NEW_PHONE)

    assert read_json(reject_withdrawal(client, admin, withdrawal))["state"] == "rejected"


def test_withdrawal_taken_before_the_hold_can_be_approved(client, admin, payee, withdrawal):
    take_withdrawal(client, admin, withdrawal)

    change_identifier(client, payee, NEW_PHONE)

    assert read_json(approve_withdrawal(client, admin, withdrawal))["state"] == "paid"
