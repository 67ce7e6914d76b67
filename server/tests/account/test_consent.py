from datetime import timedelta

from tests.account.helpers import get_account
from tests.factories import create_user
from tests.helpers import read_json


def patch_account(client, user, **fields):
    read_json(client.patch("/me", json=fields, headers=user.headers))


def get_consent(client, user):
    account = read_json(client.get("/me/export", headers=user.headers))["account"]
    return account["acceptedTermsVersion"], account["termsAcceptedAt"]


def test_acceptance_records_the_version_and_the_time(client, learner):
    patch_account(client, learner, name="Mali", acceptedTermsVersion="2027-01-09")

    assert get_consent(client, learner) == ("2027-01-09", "2027-02-26T02:00:00Z")


def test_repeated_acceptance_keeps_the_first_time(client, clock, learner):
    patch_account(client, learner, acceptedTermsVersion="2027-01-09")
    clock.advance_time(timedelta(days=1))

    patch_account(client, learner, acceptedTermsVersion="2027-01-09")

    assert get_consent(client, learner) == ("2027-01-09", "2027-02-26T02:00:00Z")


def test_account_has_the_accepted_version(client, learner):
    patch_account(client, learner, acceptedTermsVersion="2027-01-09")

    assert get_account(client, learner)["acceptedTermsVersion"] == "2027-01-09"


def test_update_without_a_version_records_no_consent(client):
    learner = create_user(client, accepted_terms_version=None)

    patch_account(client, learner, name="Mali")

    assert get_consent(client, learner) == (None, None)
