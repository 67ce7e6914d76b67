from datetime import timedelta

from anyio import to_thread
from sqlmodel import col, select

from app.jobs import PeriodicJob
from app.media.models import MediaFile
from app.media.storage import delete_file_directory, delete_stale_staging_directories
from app.runtime import Runtime
from app.transaction import Transaction

BATCH_SIZE = 100


def delete_expired_file_batch(transaction: Transaction) -> int:
    """Delete files whose expiry is already committed, and return their number."""
    files = transaction.session.exec(
        select(MediaFile)
        .where(col(MediaFile.expires_at) <= transaction.now)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for file in files:
        # The row outlives the directory, so the next run finishes an interrupted one.
        delete_file_directory(transaction.runtime.settings.media_directory, file.key)
        transaction.session.delete(file)
    return len(files)


async def delete_expired_files(runtime: Runtime) -> None:
    deleted_count = BATCH_SIZE
    while deleted_count == BATCH_SIZE:
        deleted_count = await runtime.run_transaction(delete_expired_file_batch)
    await to_thread.run_sync(delete_stale_staging_directories, runtime.settings.media_directory)


MEDIA_JOBS = [PeriodicJob(delete_expired_files, timedelta(minutes=5))]
