from app.jobs import PeriodicJob
from app.notes.translation import restart_abandoned_translations
from app.runtime import Runtime
from app.translation.service import RECOVERY_INTERVAL


async def recover_note_translations(runtime: Runtime) -> None:
    await runtime.run_transaction(restart_abandoned_translations)


NOTE_JOBS = [PeriodicJob(recover_note_translations, RECOVERY_INTERVAL)]
