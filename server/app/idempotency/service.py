from collections.abc import Callable

from sqlmodel import insert, select, update

from app.database import EntityT, get_entity
from app.errors import IdempotencyKeyReusedError
from app.idempotency.models import RequestKey
from app.transaction import Transaction


def create_once(
    transaction: Transaction,
    request_key: RequestKey | None,
    table: type[EntityT],
    create_entity: Callable[[], EntityT],
) -> EntityT:
    """Call `create_entity`, or return the row that an earlier request with this key created.

    A refusal rolls the key back, so a corrected request can use it. Call this before any lock.
    """
    if request_key is None:
        return create_entity()

    session = transaction.session
    primary_key = request_key.model_dump(include={"user_id", "idempotency_key"})
    # This waits while another transaction holds the same key.
    reservation = insert(RequestKey).values(request_key.model_dump()).prefix_with("IGNORE")
    if session.exec(reservation).rowcount > 0:
        entity = create_entity()
        session.exec(update(RequestKey).filter_by(**primary_key).values(entity_id=entity.id))
        return entity

    earlier_key = session.exec(select(RequestKey).filter_by(**primary_key)).one()
    if earlier_key.request_digest != request_key.request_digest:
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key created entity_id={earlier_key.entity_id} from a different request"
        )
    return get_entity(session, table, earlier_key.entity_id)
