from tests.helpers import read_json
from tests.media.helpers import upload_photo
from tests.teachers.helpers import PROFILE_FIELDS


def upload_document(client, user, kind):
    return {"kind": kind, "fileKey": upload_photo(client, user, "document")["fileKey"]}


def submit_application(client, user, **fields):
    """Apply to teach drums. Without `documents`, an ID and a certificate are uploaded."""
    if "documents" not in fields:
        fields["documents"] = [
            upload_document(client, user, "id"),
            upload_document(client, user, "certificate"),
        ]
    return client.put("/me/teacher-application", json=PROFILE_FIELDS | fields, headers=user.headers)


def get_own_application(client, user):
    return read_json(client.get("/me/teacher-application", headers=user.headers))["application"]


def approve_application(client, admin, applicant, **fields):
    path = f"/admin/applications/{applicant.id}/approve"
    return client.post(path, json=fields or None, headers=admin.headers)


def reject_application(client, admin, applicant, reason="The ID is blurred.", **fields):
    path = f"/admin/applications/{applicant.id}/reject"
    return client.post(path, json={"reason": reason} | fields, headers=admin.headers)


def list_queued_names(client, admin):
    page = read_json(client.get("/admin/applications", headers=admin.headers))
    return [item["applicant"]["name"] for item in page["items"]]


def get_review_detail(client, admin, applicant):
    return read_json(client.get(f"/admin/applications/{applicant.id}", headers=admin.headers))
