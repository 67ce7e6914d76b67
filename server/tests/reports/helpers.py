from tests.helpers import read_json


def post_report(client, reporter, target_kind, target_id, category="conduct", **fields):
    body = {"targetKind": target_kind, "targetId": target_id, "category": category} | fields
    return client.post("/reports", json=body, headers=reporter.headers)


def create_report(client, reporter, target_kind, target_id, category="conduct", **fields):
    return read_json(post_report(client, reporter, target_kind, target_id, category, **fields))


def list_open_reports(client, admin):
    return read_json(client.get("/admin/reports", headers=admin.headers))["items"]


def get_report_detail(client, admin, report):
    return read_json(client.get(f"/admin/reports/{report['id']}", headers=admin.headers))


def resolve_report(client, admin, report, resolution):
    body = {"resolution": resolution, "reason": "Checked with both sides."}
    return client.post(f"/admin/reports/{report['id']}/resolve", json=body, headers=admin.headers)
