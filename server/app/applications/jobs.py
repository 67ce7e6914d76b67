from app.jobs import PeriodicJob

APPLICATION_JOBS: list[PeriodicJob] = []
