from contextlib import suppress

import pytest
from sqlmodel import SQLModel

from app.gateway.jobs import send_data_versions
from app.jobs import start_scheduler
from app.realtime.resources import RESOURCE_BY_TABLE
from app.registry import PERIODIC_JOBS
from app.users.service import lock_users
from tests.account.helpers import delete_account, update_account
from tests.admin.helpers import suspend_user
from tests.blocks.helpers import block_user
from tests.bookings.helpers import cancel_booking, create_booking, create_paid_booking, get_booking
from tests.chat.helpers import send_message
from tests.favourites.helpers import add_favourite
from tests.helpers import get_runtime, run_transaction
from tests.reviews.helpers import create_review


def take_changed_resources(device):
    return {name for event in device.take_events("data.changed") for name in event["versions"]}


def get_versions_at_connection(client, user):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": user.token})
        return socket.receive_json()["versions"]


def test_every_table_is_assigned_to_a_resource():
    assert set(SQLModel.metadata.tables) - set(RESOURCE_BY_TABLE) == set()


def test_cancellation_names_each_resource_that_it_wrote(client, learner, teacher, connect_device):
    booking = create_paid_booking(client, learner, teacher)
    phone = connect_device(learner)

    cancel_booking(client, teacher, booking)

    assert take_changed_resources(phone) == {"bookings", "wallet", "notifications"}


def test_message_changes_only_the_chats_and_the_inbox(
    conversation_id, learner_phone, teacher_phone
):
    send_message(learner_phone, conversation_id)

    assert take_changed_resources(teacher_phone) == {"messages", "notifications"}


def test_stranger_receives_no_change(client, learner, teacher, other_learner, connect_device):
    phone = connect_device(other_learner)

    create_booking(client, learner, teacher)

    assert take_changed_resources(phone) == set()


def test_review_changes_the_teachers_own_profile(client, learner, teacher, teacher_phone):
    create_review(client, learner, teacher)

    assert "teachers" in take_changed_resources(teacher_phone)


def test_block_reaches_the_blocked_user(client, learner, teacher, teacher_phone):
    block_user(client, learner, teacher)

    assert "account" in take_changed_resources(teacher_phone)


def test_suspension_reaches_a_learner_who_saved_the_teacher(
    client, admin, learner, teacher, learner_phone
):
    add_favourite(client, learner, teacher)

    suspend_user(client, admin, teacher)

    assert "account" in take_changed_resources(learner_phone)


@pytest.mark.usefixtures("conversation_id")
def test_deletion_reaches_a_chat_partner(client, learner, teacher_phone):
    delete_account(client, learner)

    assert "account" in take_changed_resources(teacher_phone)


def test_new_name_reaches_the_other_party_of_a_booking(client, learner, teacher, teacher_phone):
    create_booking(client, learner, teacher)

    update_account(client, learner, name="Hana K.")

    assert "account" in take_changed_resources(teacher_phone)


@pytest.mark.usefixtures("conversation_id")
def test_new_language_reaches_a_chat_partner(client, learner, teacher_phone):
    update_account(client, learner, language="ja")

    assert "account" in take_changed_resources(teacher_phone)


def test_read_changes_no_version(client, learner, teacher):
    booking = create_booking(client, learner, teacher)
    versions = get_versions_at_connection(client, learner)

    get_booking(client, learner, booking)

    assert get_versions_at_connection(client, learner) == versions


def test_update_that_matches_no_row_changes_no_version(client, learner):
    response = client.post("/notifications/read", headers=learner.headers)

    assert (response.status_code, get_versions_at_connection(client, learner)) == (204, {})


def test_rolled_back_write_changes_no_version(client, learner):
    def rename_and_fail(transaction):
        lock_users(transaction, learner.id)[learner.id].name = "Hana K."
        transaction.session.flush()
        raise RuntimeError("rollback")

    with suppress(RuntimeError):
        run_transaction(client, rename_and_fail)

    assert get_versions_at_connection(client, learner) == {}


def test_connection_reports_the_versions_of_the_last_event(client, learner, teacher, teacher_phone):
    create_booking(client, learner, teacher)

    event = teacher_phone.take_event("data.changed")

    assert get_versions_at_connection(client, teacher) == event["versions"]


def test_periodic_job_repeats_the_versions(client, learner, teacher, teacher_phone):
    create_booking(client, learner, teacher)
    versions = teacher_phone.take_event("data.changed")["versions"]

    client.portal.call(send_data_versions, get_runtime(client))

    assert teacher_phone.take_event("data.versions")["versions"] == versions


def test_instance_without_periodic_jobs_still_sends_versions(client):
    scheduler = client.portal.call(start_scheduler, get_runtime(client), PERIODIC_JOBS)

    functions = [job.func for job in scheduler.get_jobs()]
    scheduler.shutdown()

    assert functions == [send_data_versions]
