from app.jobs import PeriodicJob

PAYMENT_JOBS: list[PeriodicJob] = []
