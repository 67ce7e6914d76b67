from datetime import timedelta

from sqlmodel import func, select

from app.auth.models import AuthSession, SignInCode
from app.rate_limits.models import RequestLog
from tests.auth.helpers import EMAIL, request_code, sign_in
from tests.factories import create_user
from tests.helpers import read_error, run_periodic_jobs, run_transaction


def count_auth_rows(transaction):
    return [
        transaction.session.exec(select(func.count()).select_from(model)).one()
        for model in (AuthSession, RequestLog, SignInCode)
    ]


def test_sign_out_revokes_the_token(client, learner):
    client.post("/auth/sign-out", headers=learner.headers)

    assert read_error(client.get("/me", headers=learner.headers)) == (401, "unauthenticated")


def test_sign_out_keeps_the_session_of_another_device(client):
    user = create_user(client, email=EMAIL)
    second_token = sign_in(client)["token"]

    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {second_token}"})

    assert client.get("/me", headers=user.headers).status_code == 200


def test_session_expires_after_a_year(client, clock, learner):
    clock.advance_time(timedelta(days=365))

    assert read_error(client.get("/me", headers=learner.headers)) == (401, "unauthenticated")


def test_clean_up_job_deletes_expired_rows(client, clock, learner):
    request_code(client)
    clock.advance_time(timedelta(days=365))

    run_periodic_jobs(client)

    assert run_transaction(client, count_auth_rows) == [0, 0, 0]
