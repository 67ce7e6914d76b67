from datetime import timedelta

from sqlmodel import col, delete

from app.auth.models import AuthSession, SignInCode
from app.jobs import PeriodicJob
from app.rate_limits.models import RequestLog
from app.runtime import Runtime
from app.transaction import Transaction


def delete_expired_rows(transaction: Transaction) -> None:
    for model in (SignInCode, RequestLog, AuthSession):
        transaction.session.exec(delete(model).where(col(model.expires_at) <= transaction.now))


async def delete_expired_auth_data(runtime: Runtime) -> None:
    await runtime.run_transaction(delete_expired_rows)


AUTH_JOBS = [PeriodicJob(delete_expired_auth_data, timedelta(minutes=10))]
