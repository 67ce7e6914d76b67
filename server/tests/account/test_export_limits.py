from datetime import timedelta

from tests.helpers import START_TIME


def request_exports(client, user, count):
    return [client.get("/me/export", headers=user.headers) for _ in range(count)]


def test_sixth_export_in_an_hour_is_refused_with_the_wait(client, learner):
    *allowed, refused = request_exports(client, learner, 6)

    assert [response.status_code for response in allowed] == [200] * 5
    assert (refused.status_code, refused.json()["code"]) == (429, "export_rate_limited")
    assert refused.headers["Retry-After"] == "3600"


def test_export_is_allowed_again_after_an_hour(client, clock, learner):
    request_exports(client, learner, 5)
    clock.set_time(START_TIME + timedelta(hours=1))

    [response] = request_exports(client, learner, 1)

    assert response.status_code == 200


def test_exports_of_one_user_do_not_limit_another(client, learner, other_learner):
    request_exports(client, learner, 5)

    [response] = request_exports(client, other_learner, 1)

    assert response.status_code == 200
