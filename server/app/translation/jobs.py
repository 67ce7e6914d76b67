from app.jobs import PeriodicJob
from app.runtime import Runtime
from app.translation.attempts import RETRY_INTERVAL, restart_due_attempts


async def retry_translations(runtime: Runtime) -> None:
    await runtime.run_transaction(restart_due_attempts)


TRANSLATION_JOBS = [PeriodicJob(retry_translations, RETRY_INTERVAL)]
