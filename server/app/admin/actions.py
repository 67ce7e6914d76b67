"""The log of staff actions."""

from sqlmodel import col, select

from app.admin.schemas import StaffActionItem
from app.audit.models import StaffAction
from app.pagination import Page, PageOrder, fetch_page
from app.reports.models import Report
from app.transaction import Transaction
from app.users.service import load_user_summaries

NEWEST_FIRST = PageOrder(col(StaffAction.created_at), col(StaffAction.id), descending=True)


def list_staff_actions(
    transaction: Transaction,
    affected_user_id: str | None,
    target_id: str | None,
    cursor: str | None,
) -> Page[StaffActionItem]:
    statement = select(StaffAction)
    if affected_user_id is not None:
        statement = statement.where(StaffAction.affected_user_id == affected_user_id)
    if target_id is not None:
        statement = statement.where(StaffAction.target_id == target_id)
    actions, next_cursor = fetch_page(transaction.session, statement, NEWEST_FIRST, cursor)

    actor_ids = [action.actor_id for action in actions]
    affected_user_ids = [action.affected_user_id for action in actions]
    users = load_user_summaries(transaction, [*actor_ids, *affected_user_ids])
    target_ids = [action.target_id for action in actions]
    reports = transaction.session.exec(select(Report).where(col(Report.id).in_(target_ids)))
    resolutions = {report.id: report.resolution for report in reports}
    items = [
        StaffActionItem(
            id=action.id,
            kind=action.kind,
            actor=users[action.actor_id].replace_name(action.actor_name),
            affected_user=users[action.affected_user_id].replace_name(action.affected_user_name),
            target_id=action.target_id,
            resolution=resolutions.get(action.target_id),
            reason=action.reason,
            created_at=action.created_at,
        )
        for action in actions
    ]
    return Page(items=items, next_cursor=next_cursor)
