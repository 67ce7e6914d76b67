from datetime import timedelta

from app.applications.documents import delete_expired_documents, list_expired_document_owner_ids
from app.jobs import PeriodicJob
from app.runtime import Runtime


async def delete_expired_id_documents(runtime: Runtime) -> None:
    for teacher_id in await runtime.run_transaction(list_expired_document_owner_ids):
        await runtime.run_transaction(delete_expired_documents, teacher_id)


APPLICATION_JOBS = [PeriodicJob(delete_expired_id_documents, timedelta(minutes=10))]
