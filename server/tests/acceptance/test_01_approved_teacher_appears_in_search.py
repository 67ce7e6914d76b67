import pytest

from tests.account.helpers import update_account
from tests.applications.helpers import approve_application, reject_application, submit_application
from tests.auth.helpers import sign_in
from tests.factories import SignedInUser
from tests.helpers import read_json
from tests.search.helpers import search_items


def sign_up(client, email, name):
    session = sign_in(client, email)
    user = SignedInUser(id=session["user"]["id"], name=name, token=session["token"])
    read_json(update_account(client, user, name=name))
    return user


def search_drum_teachers(client, learner):
    items = search_items(client, learner, subject="drums", lat=13.745, lng=100.535, radiusKm=10)
    return [(item["id"], item["distanceKm"]) for item in items]


@pytest.fixture
def learner(client):
    return sign_up(client, "hana@example.com", "Hana")


@pytest.fixture
def applicant(client):
    user = sign_up(client, "tawan@example.com", "Tawan R.")
    read_json(submit_application(client, user, location={"lat": 13.79, "lng": 100.535}))
    return user


def test_approved_teacher_is_listed_with_distance(client, admin, applicant, learner):
    approve_application(client, admin, applicant)

    assert search_drum_teachers(client, learner) == [(applicant.id, pytest.approx(5.0, abs=0.01))]


@pytest.mark.usefixtures("applicant")
def test_pending_applicant_is_not_listed(client, learner):
    assert search_drum_teachers(client, learner) == []


def test_rejected_applicant_is_not_listed(client, admin, applicant, learner):
    reject_application(client, admin, applicant)

    assert search_drum_teachers(client, learner) == []
