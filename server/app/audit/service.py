from app.audit.errors import SelfDecisionError
from app.audit.models import StaffAction, StaffActionKind
from app.transaction import Transaction
from app.users.models import User
from app.users.service import get_user


def ensure_not_self_decision(admin: User, affected_user_id: str) -> None:
    if admin.id == affected_user_id:
        raise SelfDecisionError(f"admin_id={admin.id} is the affected user of this decision")


def record_staff_action(
    transaction: Transaction,
    admin: User,
    kind: StaffActionKind,
    *,
    affected_user_id: str,
    target_id: str,
    reason: str | None = None,
) -> None:
    """Record the action, or raise `SelfDecisionError` if `admin` is the affected user."""
    ensure_not_self_decision(admin, affected_user_id)
    transaction.session.add(
        StaffAction(
            actor_id=admin.id,
            affected_user_id=affected_user_id,
            actor_name=admin.name,
            affected_user_name=get_user(transaction, affected_user_id).name,
            kind=kind,
            target_id=target_id,
            reason=reason,
            created_at=transaction.now,
        )
    )
