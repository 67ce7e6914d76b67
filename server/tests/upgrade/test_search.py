import pytest

from tests.helpers import read_json
from tests.search.helpers import search_names
from tests.teachers.helpers import get_own_profile
from tests.upgrade.helpers import sign_in_as


def test_existing_teacher_has_no_age_groups_and_no_notice(upgraded_client):
    profile = get_own_profile(upgraded_client, sign_in_as(upgraded_client, "ploy"))

    assert (profile["ageGroups"], profile["minNoticeHours"]) == ([], 0)


@pytest.mark.parametrize(
    "params",
    [{"query": "Kru Ploy"}, {"ageGroup": "adults"}, {"weekdays": 0, "dayPeriods": "morning"}],
    ids=str,
)
def test_existing_teacher_is_found(upgraded_client, params):
    learner = sign_in_as(upgraded_client, "hana")

    assert "Ploy S." in search_names(upgraded_client, learner, **params)


def test_staff_find_an_existing_learner_by_name(upgraded_client):
    admin = sign_in_as(upgraded_client, "nok")

    response = upgraded_client.get("/admin/users", params={"query": "hana"}, headers=admin.headers)

    assert [user["id"] for user in read_json(response)["items"]] == ["hana"]
