"""The routers and periodic jobs of every domain. Importing this module defines every table."""

from app.account.blocks_router import router as blocks_router
from app.account.learner_profiles_router import router as learner_profiles_router
from app.account.router import router as account_router
from app.addresses.router import router as addresses_router
from app.admin.queue_notices import QUEUE_NOTICE_JOBS
from app.admin.router import router as admin_router
from app.agenda.router import router as agenda_router
from app.applications.router import router as applications_router
from app.auth.jobs import AUTH_JOBS
from app.auth.router import router as auth_router
from app.availability.router import router as availability_router
from app.bookings.jobs import BOOKING_JOBS
from app.bookings.router import router as bookings_router
from app.calls.jobs import CALL_JOBS
from app.calls.router import router as calls_router
from app.chat.router import router as chat_router
from app.earnings.router import router as earnings_router
from app.favourites.router import router as favourites_router
from app.gateway.jobs import GATEWAY_JOBS
from app.gateway.router import router as gateway_router
from app.media.jobs import MEDIA_JOBS
from app.media.router import router as media_router
from app.notes.router import router as notes_router
from app.notifications.jobs import NOTIFICATION_JOBS
from app.notifications.router import router as notifications_router
from app.payments.jobs import PAYMENT_JOBS
from app.payments.router import router as payments_router
from app.public_pages.router import router as public_pages_router
from app.receipts.router import router as receipts_router
from app.recovery.notices import RECOVERY_JOBS
from app.recovery.router import router as recovery_router
from app.reports.jobs import REPORT_JOBS
from app.reports.router import router as reports_router
from app.reviews.router import router as reviews_router
from app.search.router import router as search_router
from app.series.router import router as series_router
from app.statements.router import router as statements_router
from app.students.router import router as students_router
from app.system.router import router as system_router
from app.teachers.router import router as teachers_router
from app.time_off.router import router as time_off_router
from app.translation.jobs import TRANSLATION_JOBS
from app.translation.router import router as translation_router
from app.wallet.ledger_checks import LEDGER_JOBS
from app.wallet.router import router as wallet_router
from app.web.router import router as web_router

ROUTERS = [
    # FastAPI tries the routes in order, so the busiest come first.
    system_router,
    gateway_router,
    search_router,
    account_router,
    bookings_router,
    chat_router,
    notifications_router,
    # The others are in alphabetical order.
    addresses_router,
    admin_router,
    agenda_router,
    applications_router,
    auth_router,
    availability_router,
    blocks_router,
    calls_router,
    earnings_router,
    favourites_router,
    learner_profiles_router,
    media_router,
    notes_router,
    payments_router,
    public_pages_router,
    receipts_router,
    recovery_router,
    reports_router,
    reviews_router,
    series_router,
    statements_router,
    students_router,
    teachers_router,
    time_off_router,
    translation_router,
    wallet_router,
    web_router,
]

PERIODIC_JOBS = [
    *AUTH_JOBS,
    *BOOKING_JOBS,
    *CALL_JOBS,
    *GATEWAY_JOBS,
    *LEDGER_JOBS,
    *MEDIA_JOBS,
    *PAYMENT_JOBS,
    *RECOVERY_JOBS,
    *REPORT_JOBS,
    *TRANSLATION_JOBS,
    *QUEUE_NOTICE_JOBS,
    *NOTIFICATION_JOBS,
]
