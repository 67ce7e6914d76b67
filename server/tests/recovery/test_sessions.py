from datetime import timedelta

from tests.factories import renew_session
from tests.helpers import read_json


def count_other_sessions(client, user):
    return read_json(client.get("/me/other-sessions", headers=user.headers))["sessionCount"]


def test_count_excludes_the_caller_and_other_users(client, learner, other_learner):
    renew_session(client, learner)

    assert count_other_sessions(client, learner) == 1


def test_count_excludes_expired_sessions(client, clock, learner):
    clock.advance_time(timedelta(days=365))

    assert count_other_sessions(client, renew_session(client, learner)) == 0


def test_revocation_ends_only_the_other_sessions_of_the_caller(client, learner, other_learner):
    second_device = renew_session(client, learner)

    client.delete("/me/other-sessions", headers=learner.headers)

    callers = [learner, second_device, other_learner]
    statuses = [client.get("/me", headers=caller.headers).status_code for caller in callers]
    assert statuses == [200, 401, 200]
