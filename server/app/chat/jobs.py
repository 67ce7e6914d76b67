from app.jobs import PeriodicJob

CHAT_JOBS: list[PeriodicJob] = []
