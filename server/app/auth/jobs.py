from app.jobs import PeriodicJob

AUTH_JOBS: list[PeriodicJob] = []
