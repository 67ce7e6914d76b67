from tests.admin.helpers import list_staff_action_kinds, restore_user, suspend_user
from tests.bookings.helpers import create_completed_booking, create_paid_booking
from tests.helpers import open_socket, read_error, read_json
from tests.money.helpers import Amounts, get_amounts
from tests.search.helpers import search_names


def test_suspension_revokes_open_sockets(client, learner, admin):
    with open_socket(client, learner) as socket:
        read_json(suspend_user(client, admin, learner))

        assert socket.receive_json() == {"type": "session.revoked", "code": "account_suspended"}


def test_request_after_suspension_is_told_the_reason(client, learner, admin):
    suspend_user(client, admin, learner)

    assert read_error(client.get("/me", headers=learner.headers)) == (401, "account_suspended")


def test_token_stays_revoked_after_restoration(client, learner, admin):
    suspend_user(client, admin, learner)
    restore_user(client, admin, learner)

    assert read_error(client.get("/me", headers=learner.headers)) == (401, "unauthenticated")


def test_suspended_teacher_leaves_search(client, learner, teacher, admin):
    suspend_user(client, admin, teacher)

    assert search_names(client, learner) == []


def test_restored_teacher_returns_to_search(client, learner, teacher, admin):
    suspend_user(client, admin, teacher)

    restore_user(client, admin, teacher)

    assert search_names(client, learner) == ["Ploy S."]


def test_suspension_refunds_future_lessons_and_leaves_past_ones(client, learner, teacher, admin):
    create_completed_booking(client, learner, teacher, "2027-03-01 10:00")
    create_paid_booking(client, learner, teacher, "2027-03-01 13:00")

    suspend_user(client, admin, teacher)

    amounts = get_amounts(client, learner, teacher)
    assert amounts == Amounts(qr=120_000, learner=60_000, teacher=54_000, fee=6_000)


def test_repeated_suspension_and_restoration_are_recorded_once(client, learner, admin):
    suspend_user(client, admin, learner)
    suspend_user(client, admin, learner)
    restore_user(client, admin, learner)
    restore_user(client, admin, learner)

    assert list_staff_action_kinds(client, admin) == ["restore_user", "suspend_user"]


def test_admin_cannot_suspend_themselves(client, admin):
    assert read_error(suspend_user(client, admin, admin)) == (403, "self_decision")
