from datetime import timedelta

from app.jobs import PeriodicJob
from app.realtime.bus import get_user_topic
from app.realtime.events import DataVersionsEvent, Versions
from app.realtime.versions import load_versions
from app.runtime import Runtime
from app.transaction import Transaction

USER_BATCH_SIZE = 200


def load_user_versions(transaction: Transaction, user_ids: list[str]) -> dict[str, Versions]:
    return load_versions(transaction.session, user_ids)


async def send_data_versions(runtime: Runtime) -> None:
    """Let the apps on this instance detect a lost event, such as one of a killed instance."""
    user_ids = runtime.event_bus.list_subscribed_user_ids()
    for start_index in range(0, len(user_ids), USER_BATCH_SIZE):
        batch = user_ids[start_index : start_index + USER_BATCH_SIZE]
        versions_by_user = await runtime.run_transaction(load_user_versions, batch)
        for user_id, versions in versions_by_user.items():
            payload = DataVersionsEvent(versions=versions).model_dump_json()
            runtime.event_bus.publish_locally(get_user_topic(user_id), payload)


GATEWAY_JOBS = [PeriodicJob(send_data_versions, timedelta(seconds=30), is_local=True)]
