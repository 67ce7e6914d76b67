"""Staff and users read each other's texts in their own language."""

from datetime import timedelta

import pytest

from tests.account.helpers import update_account
from tests.applications.helpers import (
    get_own_application,
    get_review_detail,
    reject_application,
    submit_application,
)
from tests.factories import create_user
from tests.helpers import read_json, run_periodic_jobs
from tests.reports.helpers import (
    create_message,
    create_report,
    get_notified_decision,
    get_report_detail,
    resolve_report,
)
from tests.translation.helpers import add_thai_translation, list_cached_texts, read_translation
from tests.wallet.helpers import create_withdrawal, credit_wallet, list_wallet_txns

THAI_TEXT = "ชื่อไม่ตรงกัน"


@pytest.fixture
def thai_admin(client):
    return create_user(client, name="Som", role="admin", language="th")


@pytest.fixture
def thai_user(client):
    return create_user(client, name="Mali", language="th")


@pytest.fixture(autouse=True)
def cache_translation(client, integrations, admin, thai_user):
    add_thai_translation(integrations, THAI_TEXT, "The names differ")
    read_translation(client, admin, THAI_TEXT, thai_user)


def test_reason_for_a_rejected_application_is_translated(client, thai_admin, learner):
    submit_application(client, learner)

    reject_application(client, thai_admin, learner, THAI_TEXT)

    assert get_own_application(client, learner)["reasonTranslation"]["text"] == "The names differ"


def test_reason_for_a_rejected_name_is_translated(client, thai_admin, teacher):
    update_account(client, teacher, name="Someone Else", language="en")
    body = {"expectedName": "Someone Else", "reason": THAI_TEXT}

    client.post(f"/admin/name-changes/{teacher.id}/reject", json=body, headers=thai_admin.headers)

    assert get_own_application(client, teacher)["reasonTranslation"]["text"] == "The names differ"


def test_reason_for_a_rejected_withdrawal_is_translated(client, thai_admin, learner):
    credit_wallet(client, learner, 10_000)
    path = f"/admin/withdrawals/{create_withdrawal(client, learner, 10_000)['id']}/reject"

    read_json(client.post(path, json={"reason": THAI_TEXT}, headers=thai_admin.headers))

    withdrawal = list_wallet_txns(client, learner)[0]["withdrawal"]
    assert withdrawal["reasonTranslation"]["text"] == "The names differ"


def test_reason_for_a_removal_is_translated(client, thai_admin, learner, teacher):
    message = create_message(client, learner, teacher)
    report = create_report(client, teacher, "message", message["id"])

    resolve_report(client, thai_admin, report, "remove_message", reason=THAI_TEXT)

    removed_content = get_notified_decision(client, learner)["removedContent"]
    assert removed_content["reasonTranslation"]["text"] == "The names differ"


def test_bio_of_an_applicant_is_translated(client, admin, thai_user):
    submit_application(client, thai_user, bio=THAI_TEXT)

    detail = get_review_detail(client, admin, thai_user)

    assert detail["bioTranslation"]["text"] == "The names differ"


def test_description_of_a_report_is_translated(client, admin, thai_user, teacher):
    report = create_report(client, thai_user, "user", teacher.id, description=THAI_TEXT)

    detail = get_report_detail(client, admin, report)

    assert detail["descriptionTranslation"]["text"] == "The names differ"


@pytest.fixture
def message_report(client, thai_user, teacher):
    message = create_message(client, thai_user, teacher, text=THAI_TEXT)
    return create_report(client, teacher, "message", message["id"])


def test_reported_content_is_translated(client, admin, message_report):
    detail = get_report_detail(client, admin, message_report)

    assert detail["contentTranslation"]["text"] == "The names differ"


def test_expired_evidence_leaves_the_cache(client, clock, admin, message_report):
    resolve_report(client, admin, message_report, "remove_message")
    get_report_detail(client, admin, message_report)

    clock.advance_time(timedelta(days=90))
    run_periodic_jobs(client)

    assert THAI_TEXT not in list_cached_texts(client)
