from datetime import timedelta

from sqlmodel import col

from app.auth.models import AuthSession, SignInCode
from app.jobs import PeriodicJob
from app.pruning import prune_rows
from app.rate_limits.models import RequestLog
from app.runtime import Runtime


async def delete_expired_auth_data(runtime: Runtime) -> None:
    now = runtime.integrations.clock.get_time()
    for model in (SignInCode, RequestLog, AuthSession):
        await prune_rows(runtime, model, col(model.expires_at) <= now)


AUTH_JOBS = [PeriodicJob(delete_expired_auth_data, timedelta(minutes=10))]
