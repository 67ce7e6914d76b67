from tests.chat.helpers import insert_messages, list_messages, open_conversation
from tests.helpers import read_json
from tests.media.helpers import upload_photo
from tests.notifications.helpers import list_notifications
from tests.teachers.helpers import add_portfolio_item


def post_report(client, reporter, target_kind, target_id, category="conduct", **fields):
    body = {"targetKind": target_kind, "targetId": target_id, "category": category} | fields
    return client.post("/reports", json=body, headers=reporter.headers)


def create_report(client, reporter, target_kind, target_id, category="conduct", **fields):
    return read_json(post_report(client, reporter, target_kind, target_id, category, **fields))


def list_open_reports(client, admin):
    return read_json(client.get("/admin/reports", headers=admin.headers))["items"]


def get_report_detail(client, admin, report):
    return read_json(client.get(f"/admin/reports/{report['id']}", headers=admin.headers))


def get_notified_decision(client, user):
    """Open the decision that the user's newest notification refers to."""
    report_id = list_notifications(client, user)[0]["target"]["id"]
    return read_json(client.get(f"/reports/{report_id}/decision", headers=user.headers))


def resolve_report(client, admin, report, resolution, **fields):
    body = {"resolution": resolution, "reason": "Checked with both sides."} | fields
    return client.post(f"/admin/reports/{report['id']}/resolve", json=body, headers=admin.headers)


def create_message(client, sender, recipient, **columns):
    conversation_id = open_conversation(client, sender, recipient)
    insert_messages(client, sender, conversation_id, 1, **columns)
    return list_messages(client, sender, conversation_id)[0]


def create_work_sample(client, teacher):
    photo = upload_photo(client, teacher, "portfolio")
    return read_json(add_portfolio_item(client, teacher, photo, caption="Recital"))


def create_avatar(client, user):
    body = {"fileKey": upload_photo(client, user, "avatar")["fileKey"]}
    read_json(client.put("/me/avatar", json=body, headers=user.headers))
