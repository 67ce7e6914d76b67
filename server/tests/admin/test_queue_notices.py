from tests.helpers import run_in_parallel, run_periodic_jobs
from tests.notifications.helpers import list_notification_kinds, list_unread_kinds
from tests.reports.helpers import create_report, resolve_report


def queue_report(client, reporter, teacher):
    report = create_report(client, reporter, "user", teacher.id)
    run_periodic_jobs(client)
    return report


def empty_queue(client, admin, report):
    resolve_report(client, admin, report, "dismiss")
    run_periodic_jobs(client)


def test_second_item_gives_no_second_notice(client, admin, learner, other_learner, teacher):
    queue_report(client, learner, teacher)
    queue_report(client, other_learner, teacher)

    assert list_notification_kinds(client, admin) == ["reports_queued"]


def test_concurrent_jobs_give_one_notice(client, admin, learner, teacher):
    create_report(client, learner, "user", teacher.id)

    run_in_parallel([lambda: run_periodic_jobs(client)] * 3)

    assert list_notification_kinds(client, admin) == ["reports_queued"]


def test_emptied_queue_marks_its_notice_as_read(client, admin, learner, teacher):
    report = queue_report(client, learner, teacher)

    empty_queue(client, admin, report)

    assert list_unread_kinds(client, admin) == []


def test_refilled_queue_gives_a_new_notice(client, admin, learner, teacher):
    empty_queue(client, admin, queue_report(client, learner, teacher))

    queue_report(client, learner, teacher)

    assert list_unread_kinds(client, admin) == ["reports_queued"]
