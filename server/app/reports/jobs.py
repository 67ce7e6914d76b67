from app.jobs import PeriodicJob

REPORT_JOBS: list[PeriodicJob] = []
