from tests.helpers import read_json
from tests.notifications.helpers import list_notifications
from tests.upgrade.helpers import sign_in_as


def find_decision_notification(client, user):
    return next(
        item
        for item in list_notifications(client, user)
        if item["kind"] == "booking_report_resolved"
    )


def test_old_notification_keeps_its_text(upgraded_client):
    teacher = sign_in_as(upgraded_client, "ploy")

    read_json(upgraded_client.patch("/me", json={"language": "en"}, headers=teacher.headers))

    assert find_decision_notification(upgraded_client, teacher)["title"] == "ดำเนินการเรื่องที่แจ้งแล้ว"


def test_old_decision_notification_opens_its_report(upgraded_client):
    notification = find_decision_notification(upgraded_client, sign_in_as(upgraded_client, "ploy"))

    assert notification["target"] == {"type": "report", "id": "resolved_report"}
