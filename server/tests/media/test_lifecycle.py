import os
from datetime import timedelta

import pytest

from app.media.errors import FileUnavailableError
from app.media.models import MediaPurpose
from app.media.service import attach_file, release_files
from app.media.storage import create_staging_directory
from tests.helpers import run_periodic_jobs, run_transaction
from tests.media.helpers import list_stored_files, upload_photo


@pytest.fixture
def photo(client, teacher):
    return upload_photo(client, teacher, "portfolio")


def attach_photo(client, user, photo, purpose=MediaPurpose.PORTFOLIO):
    run_transaction(client, attach_file, user.id, photo["fileKey"], purpose)


def test_only_the_uploader_attaches_a_file(client, learner, photo):
    with pytest.raises(FileUnavailableError):
        attach_photo(client, learner, photo)


def test_purpose_is_fixed_at_upload(client, teacher, photo):
    with pytest.raises(FileUnavailableError):
        attach_photo(client, teacher, photo, MediaPurpose.DOCUMENT)


def test_file_attaches_once(client, teacher, photo):
    attach_photo(client, teacher, photo)

    with pytest.raises(FileUnavailableError):
        attach_photo(client, teacher, photo)


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(6, 2), (7, 0)])
@pytest.mark.usefixtures("photo")
def test_unattached_file_is_deleted_after_7_days(client, clock, day_count, expected_file_count):
    clock.advance_time(timedelta(days=day_count))

    run_periodic_jobs(client)

    assert len(list_stored_files(client)) == expected_file_count


def test_attached_file_is_kept(client, clock, teacher, photo):
    attach_photo(client, teacher, photo)
    clock.advance_time(timedelta(days=100))

    run_periodic_jobs(client)

    assert client.get(photo["url"]).status_code == 200


def test_released_file_is_not_served(client, teacher, photo):
    attach_photo(client, teacher, photo)

    run_transaction(client, release_files, [photo["fileKey"]])

    assert client.get(photo["url"]).status_code == 404


def test_released_file_is_deleted_from_the_disk(client, teacher, photo):
    attach_photo(client, teacher, photo)
    run_transaction(client, release_files, [photo["fileKey"]])

    run_periodic_jobs(client)

    assert list_stored_files(client) == []


def test_rolled_back_release_keeps_the_file(client, photo):
    def release_and_fail(transaction):
        release_files(transaction, [photo["fileKey"]])
        raise RuntimeError("rollback")

    with pytest.raises(RuntimeError):
        run_transaction(client, release_and_fail)
    run_periodic_jobs(client)

    assert client.get(photo["url"]).status_code == 200


def test_only_stale_staging_directories_are_deleted(client, settings):
    with (
        create_staging_directory(settings.media_directory) as stale_directory,
        create_staging_directory(settings.media_directory) as active_directory,
    ):
        os.utime(stale_directory, (0, 0))

        run_periodic_jobs(client)

        assert (stale_directory.exists(), active_directory.exists()) == (False, True)
