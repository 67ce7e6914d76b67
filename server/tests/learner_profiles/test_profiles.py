from tests.helpers import read_error
from tests.learner_profiles.helpers import (
    MINT,
    create_profile,
    delete_profile,
    list_profiles,
    post_profile,
)


def test_profiles_are_listed_in_creation_order(client, learner):
    create_profile(client, learner, name="Tae")
    create_profile(client, learner, name=" มิ้นท์ ")

    assert [profile["name"] for profile in list_profiles(client, learner)] == ["Tae", "มิ้นท์"]


def test_eleventh_profile_is_refused(client, learner):
    for index in range(10):
        create_profile(client, learner, name=f"Child {index}")

    assert read_error(post_profile(client, learner)) == (422, "learner_profile_limit")


def test_future_birth_year_is_refused(client, learner):
    assert read_error(post_profile(client, learner, birthYear=2028)) == (422, "invalid_input")


def test_update_replaces_the_fields(client, learner):
    profile = create_profile(client, learner)
    body = MINT | {"level": "advanced"}

    client.put(f"/me/learner-profiles/{profile['id']}", json=body, headers=learner.headers)

    assert list_profiles(client, learner) == [profile | {"level": "advanced"}]


def test_deleted_profile_leaves_the_list(client, learner):
    delete_profile(client, learner, create_profile(client, learner))

    assert list_profiles(client, learner) == []
