from datetime import timedelta
from functools import partial

from tests.factories import BANGKOK_CENTER, create_teacher, update_user
from tests.favourites.helpers import add_favourite, get_favourites, list_favourite_names
from tests.helpers import START_TIME, read_error, run_in_parallel
from tests.search.helpers import search_items


def test_parallel_requests_save_one_favourite(client, learner, teacher):
    responses = run_in_parallel([partial(add_favourite, client, learner, teacher)] * 5)

    assert [response.status_code for response in responses] == [204] * 5
    assert list_favourite_names(client, learner) == ["Ploy S."]


def test_removing_a_favourite_affects_only_the_caller(client, learner, other_learner, teacher):
    add_favourite(client, learner, teacher)
    add_favourite(client, other_learner, teacher)

    client.delete(f"/favourites/{teacher.id}", headers=learner.headers)

    assert list_favourite_names(client, learner) == []
    assert list_favourite_names(client, other_learner) == ["Ploy S."]


def test_search_marks_only_the_callers_favourites(client, learner, other_learner):
    add_favourite(client, learner, create_teacher(client, name="Anan"))
    add_favourite(client, other_learner, create_teacher(client, name="Mei"))

    items = search_items(client, learner)

    assert {item["name"]: item["isFavourite"] for item in items} == {"Anan": True, "Mei": False}


def test_favourites_have_the_same_rows_as_search(client, learner, teacher):
    add_favourite(client, learner, teacher)

    favourites = get_favourites(client, learner, **BANGKOK_CENTER)

    assert favourites["items"] == search_items(client, learner)


def test_favourites_are_paged_newest_first(client, clock, learner):
    teachers = [create_teacher(client, name=f"Teacher {index}") for index in range(21)]
    for elapsed_min, teacher in enumerate(reversed(teachers)):
        clock.set_time(START_TIME + timedelta(minutes=elapsed_min))
        add_favourite(client, learner, teacher)

    cursor = get_favourites(client, learner)["nextCursor"]

    assert list_favourite_names(client, learner, cursor=cursor) == ["Teacher 20"]


def test_suspended_teacher_is_omitted_from_favourites(client, learner, teacher):
    add_favourite(client, learner, teacher)

    update_user(client, teacher, suspended_at=START_TIME)

    assert list_favourite_names(client, learner) == []


def test_unapproved_teacher_cannot_be_saved(client, learner):
    applicant = create_teacher(client, status="pending")

    assert read_error(add_favourite(client, learner, applicant)) == (404, "not_found")
