"""Staff decisions on reports.

A decision that settles or removes the whole target closes every open report on it. A dismissal, or
the removal of one part of a profile, closes only its own report.
"""

from app.admin.suspension import suspend_user
from app.audit.models import StaffActionKind
from app.audit.service import record_staff_action
from app.bookings.lifecycle.locking import list_upcoming_party_ids
from app.database import get_entity
from app.errors import InvalidInputError
from app.notifications.kinds import NotificationKind
from app.notifications.service import notify_user
from app.reports.models import Report, ReportResolution, ReportTargetKind
from app.reports.removal import list_removals, remove_content
from app.reports.resolution import (
    close_reports,
    ensure_not_party,
    ensure_resolvable,
    find_reported_review,
    list_reporter_ids,
    notify_reporters,
    resolve_booking_report,
)
from app.reports.schemas import ReportResolutionInput
from app.reports.service import (
    copy_report_to_sample,
    create_staff_review_report,
    list_open_reports_on,
)
from app.reviews.models import Review
from app.teachers.models import PortfolioItem
from app.teachers.portfolio import lock_own_item
from app.transaction import Transaction
from app.users.models import User
from app.users.service import lock_users


def resolve_report(
    transaction: Transaction, admin: User, report_id: str, decision: ReportResolutionInput
) -> Report:
    report = get_entity(transaction.session, Report, report_id)
    if report.target_kind == ReportTargetKind.BOOKING:
        resolve_booking_report(transaction, admin, report, decision.resolution)
        evidence_report = report
    else:
        evidence_report = resolve_content_report(transaction, admin, report, decision)
    record_staff_action(
        transaction,
        admin,
        StaffActionKind.RESOLVE_REPORT,
        affected_user_id=report.reported_user_id,
        target_id=evidence_report.id,
        reason=decision.reason,
    )
    return report


def resolve_content_report(
    transaction: Transaction, admin: User, report: Report, decision: ReportResolutionInput
) -> Report:
    """Return the report that holds the copy of the decided content."""
    resolution = decision.resolution
    lock_content_parties(transaction, admin, report, decision)
    ensure_resolvable(transaction, report, resolution)
    is_sample_removal = resolution == ReportResolution.REMOVE_WORK_SAMPLE
    if report.target_kind == ReportTargetKind.USER and is_sample_removal:
        sample = get_chosen_sample(transaction, report, decision)
        close_reports(transaction, [report], resolution)
        report = copy_report_to_sample(transaction, report, sample)

    is_on_user = report.target_kind == ReportTargetKind.USER
    is_suspension = resolution == ReportResolution.SUSPEND_USER
    if resolution == ReportResolution.DISMISS:
        decided_reports = [report]
    elif is_on_user and not is_suspension:
        remove_and_notify(transaction, report, resolution, decision.reason)
        decided_reports = [report]
    else:
        for removal in [] if is_on_user else list_removals(transaction, report):
            remove_and_notify(transaction, report, removal, decision.reason)
        decided_reports = list_open_reports_on(transaction, report.target_id)

    if is_suspension:
        suspend_user(transaction, admin, report.reported_user_id, decision.reason)
    close_reports(transaction, decided_reports, resolution)
    notify_reporters(transaction, decided_reports)
    return report


def lock_content_parties(
    transaction: Transaction, admin: User, report: Report, decision: ReportResolutionInput
) -> None:
    """Lock everyone whom the decision affects. `admin` may be neither an owner nor a reporter."""
    review = find_reported_review(transaction, report)
    user_ids = [review.learner_id, review.teacher_id] if review else [report.reported_user_id]
    for target_id in filter(None, [report.target_id, decision.work_sample_id]):
        user_ids += list_reporter_ids(list_open_reports_on(transaction, target_id))
    ensure_not_party(admin, user_ids)
    if decision.resolution == ReportResolution.SUSPEND_USER:
        user_ids += list_upcoming_party_ids(transaction, report.reported_user_id)
    lock_users(transaction, *user_ids)


def get_chosen_sample(
    transaction: Transaction, report: Report, decision: ReportResolutionInput
) -> PortfolioItem:
    if decision.work_sample_id is None:
        raise InvalidInputError("resolution=remove_work_sample on a user needs workSampleId")
    return lock_own_item(transaction, report.reported_user_id, decision.work_sample_id)


def remove_and_notify(
    transaction: Transaction, report: Report, removal: ReportResolution, reason: str
) -> None:
    owner_id = report.reported_user_id
    remove_content(transaction, removal, owner_id, report.target_id)
    report.removal_reason = reason
    notify_user(transaction, owner_id, NotificationKind.CONTENT_REMOVED, target_id=report.id)


def hide_review_and_close_reports(
    transaction: Transaction, admin: User, review_id: str, reason: str
) -> None:
    review = get_entity(transaction.session, Review, review_id)
    reporter_ids = list_reporter_ids(list_open_reports_on(transaction, review.id))
    party_ids = [review.learner_id, review.teacher_id, *reporter_ids]
    ensure_not_party(admin, party_ids)
    lock_users(transaction, *party_ids)
    transaction.session.refresh(review)
    reports = list_open_reports_on(transaction, review.id)
    if review.hidden_at is None:
        reports = reports or [create_staff_review_report(transaction, review)]
        remove_and_notify(transaction, reports[0], ReportResolution.HIDE_REVIEW, reason)
        record_staff_action(
            transaction,
            admin,
            StaffActionKind.HIDE_REVIEW,
            affected_user_id=review.learner_id,
            target_id=review.id,
            reason=reason,
        )
    close_reports(transaction, reports, ReportResolution.HIDE_REVIEW)
    notify_reporters(transaction, reports)
