from app.jobs import PeriodicJob

CALL_JOBS: list[PeriodicJob] = []
