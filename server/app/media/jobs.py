from app.jobs import PeriodicJob

MEDIA_JOBS: list[PeriodicJob] = []
