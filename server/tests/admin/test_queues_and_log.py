from datetime import timedelta

from tests.admin.helpers import list_staff_action_kinds, list_staff_actions, suspend_user
from tests.factories import create_teacher, create_user, insert_teacher
from tests.helpers import read_json, run_transaction
from tests.reports.helpers import create_report, resolve_report
from tests.wallet.helpers import create_withdrawal, credit_wallet, pay_withdrawal


def get_queue_sizes(client, admin):
    return read_json(client.get("/admin/queues", headers=admin.headers))


def insert_applicants(transaction, count):
    for _ in range(count):
        insert_teacher(transaction, status="pending", rules=[])


def test_queue_sizes_count_only_what_is_undecided(client, learner, teacher, admin):
    create_teacher(client, status="pending")
    credit_wallet(client, learner, 30_000)
    create_withdrawal(client, learner, 10_000)
    create_withdrawal(client, learner, 10_000)
    pay_withdrawal(client, admin, create_withdrawal(client, learner, 10_000))
    create_report(client, learner, "user", teacher.id)
    resolve_report(client, admin, create_report(client, teacher, "user", learner.id), "dismiss")

    sizes = get_queue_sizes(client, admin)

    assert {name: size for name, size in sizes.items() if name.endswith("Count")} == {
        "applicationCount": 1,
        "withdrawalCount": 2,
        "reportCount": 1,
        "paymentClaimCount": 0,
        "nameChangeCount": 0,
    }


def test_queue_has_the_time_of_its_oldest_undecided_item(client, clock, learner, admin):
    credit_wallet(client, learner, 30_000)
    pay_withdrawal(client, admin, create_withdrawal(client, learner, 10_000))
    for _ in range(2):
        clock.advance_time(timedelta(hours=1))
        create_withdrawal(client, learner, 10_000)

    sizes = get_queue_sizes(client, admin)

    assert (sizes["oldestWithdrawalAt"], sizes["oldestReportAt"]) == ("2027-02-26T03:00:00Z", None)


def test_queue_size_stops_at_100(client, admin):
    run_transaction(client, insert_applicants, 101)

    assert get_queue_sizes(client, admin)["applicationCount"] == 100


def test_log_entry_names_the_actor_and_the_time(client, learner, admin):
    suspend_user(client, admin, learner)

    [action] = list_staff_actions(client, admin)

    assert (action["actor"]["name"], action["createdAt"]) == ("Nok", "2027-02-26T02:00:00Z")


def test_log_is_filtered_by_target(client, learner, admin):
    credit_wallet(client, learner, 10_000)
    withdrawal = create_withdrawal(client, learner, 10_000)
    pay_withdrawal(client, admin, withdrawal)
    suspend_user(client, admin, learner)

    kinds = list_staff_action_kinds(client, admin, userId=learner.id, targetId=withdrawal["id"])

    assert kinds == ["approve_withdrawal", "take_withdrawal"]


def test_log_is_paged_newest_first(client, admin):
    for index in range(22):
        suspend_user(client, admin, create_user(client, name=f"User {index}"))
    first_page = read_json(client.get("/admin/actions", headers=admin.headers))

    actions = list_staff_actions(client, admin, cursor=first_page["nextCursor"])

    assert [action["affectedUser"]["name"] for action in actions] == ["User 1", "User 0"]
