from app.chat.translation import restart_abandoned_translations
from app.jobs import PeriodicJob
from app.runtime import Runtime
from app.translation.service import RECOVERY_INTERVAL


async def recover_message_translations(runtime: Runtime) -> None:
    await runtime.run_transaction(restart_abandoned_translations)


CHAT_JOBS = [PeriodicJob(recover_message_translations, RECOVERY_INTERVAL)]
