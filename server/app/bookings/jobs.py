from app.jobs import PeriodicJob

BOOKING_JOBS: list[PeriodicJob] = []
