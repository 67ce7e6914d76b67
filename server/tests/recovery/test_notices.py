from datetime import timedelta

from sqlmodel import select

from app.integrations.protocols import IntegrationError
from app.recovery.models import IdentifierChangeNotice
from tests.account.helpers import delete_account
from tests.auth.helpers import EMAIL, PHONE
from tests.factories import create_user
from tests.helpers import run_periodic_jobs, select_rows
from tests.recovery.helpers import NEW_EMAIL, NEW_PHONE, change_identifier, replace_identifier


def list_sms_texts(integrations, phone):
    return [sms.text for sms in integrations.sms_sender.messages if sms.phone == phone]


def test_old_phone_is_told_of_the_change(client, integrations, user):
    change_identifier(client, user, NEW_PHONE)

    run_periodic_jobs(client)

    assert list_sms_texts(integrations, PHONE) == [
        "The phone number of your Jangwa account has changed\n"
        "If you did not ask for this, write at once to help@example.com"
    ]


def test_old_email_is_told_the_time_of_a_staff_replacement(client, integrations, admin, user):
    replace_identifier(client, admin, user, NEW_EMAIL)

    run_periodic_jobs(client)

    [email] = integrations.email_sender.messages
    assert email.address == EMAIL
    assert "on Fri 26 Feb at 09:00, Bangkok time" in email.html


def test_addition_is_announced_in_the_language_of_the_account(client, integrations):
    user = create_user(client, email=None, phone=PHONE, language="th")
    change_identifier(client, user, EMAIL)

    run_periodic_jobs(client)

    [text] = list_sms_texts(integrations, PHONE)
    assert text.startswith("อีเมลของบัญชี Jangwa")


def test_notice_is_retried_after_an_outage(client, clock, integrations, user):
    change_identifier(client, user, NEW_PHONE)
    integrations.sms_sender.error = IntegrationError("refused")
    run_periodic_jobs(client)
    integrations.sms_sender.error = None

    clock.advance_time(timedelta(seconds=30))
    run_periodic_jobs(client)

    assert len(list_sms_texts(integrations, PHONE)) == 1


def test_sent_notice_is_deleted(client, user):
    change_identifier(client, user, NEW_PHONE)

    run_periodic_jobs(client)

    assert select_rows(client, select(IdentifierChangeNotice)) == []


def test_deleting_the_account_does_not_suppress_the_notice(client, integrations, user):
    change_identifier(client, user, NEW_PHONE)
    delete_account(client, user)

    run_periodic_jobs(client)

    assert len(list_sms_texts(integrations, PHONE)) == 1


def test_refused_change_sends_no_notice(client, integrations, user):
    create_user(client, email=NEW_EMAIL)
    change_identifier(client, user, NEW_EMAIL)

    run_periodic_jobs(client)

    assert list_sms_texts(integrations, PHONE) == []
