from datetime import date

import pytest

from app.media.models import UploadQuota
from app.media.uploads import sanitize_file_name
from tests.helpers import get_runtime, insert_row, parse_bangkok_time, read_error
from tests.media.helpers import post_file, upload_photo
from tests.media.samples import build_image

PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


def post_body(client, headers, content):
    content_type = {"Content-Type": "multipart/form-data; boundary=b"}
    return client.post("/media?purpose=avatar", content=content, headers=headers | content_type)


def generate_body(on_read):
    on_read()
    yield PART_HEADER + build_image() + b"\r\n--b--\r\n"


def set_upload_count(client, user, upload_count):
    quota = UploadQuota(user_id=user.id, day=date(2027, 2, 26), upload_count=upload_count)
    insert_row(client, quota)


def test_invalid_token_is_refused_before_the_body_is_read(client):
    body = generate_body(on_read=pytest.fail)

    response = post_body(client, {"Authorization": "Bearer invalid"}, body)

    assert read_error(response) == (401, "unauthenticated")


def test_excessive_content_length_is_refused_before_the_body_is_read(client, learner):
    body = generate_body(on_read=pytest.fail)

    response = post_body(client, learner.headers | {"Content-Length": "5000000000"}, body)

    assert read_error(response) == (413, "file_too_large")


def test_body_without_a_content_length_is_limited(client, learner):
    response = post_body(client, learner.headers, iter([PART_HEADER, bytes(11_000_000)]))

    assert read_error(response) == (413, "file_too_large")


def test_no_database_connection_is_held_while_the_body_is_read(client, learner):
    pool = get_runtime(client).engine.pool
    connection_counts = []
    body = generate_body(on_read=lambda: connection_counts.append(pool.checkedout()))

    post_body(client, learner.headers, body)

    assert connection_counts == [0]


def test_body_that_ends_inside_the_file_is_refused(client, learner):
    response = post_body(client, learner.headers, PART_HEADER + build_image())

    assert read_error(response) == (422, "invalid_input")


def test_upload_201_of_a_day_is_refused_until_bangkok_midnight(client, clock, learner):
    set_upload_count(client, learner, 199)
    upload_photo(client, learner, "chat")
    clock.set_time(parse_bangkok_time("2027-02-26 23:59"))

    response = post_file(client, learner, "chat", build_image())

    assert read_error(response) == (429, "upload_limit_reached")
    assert response.headers["Retry-After"] == "60"


def test_upload_limit_resets_at_bangkok_midnight(client, clock, learner):
    set_upload_count(client, learner, 200)

    clock.set_time(parse_bangkok_time("2027-02-27 00:00"))

    assert post_file(client, learner, "chat", build_image()).status_code == 200


def test_public_file_has_no_file_name(client, learner):
    assert upload_photo(client, learner, "portfolio")["fileName"] is None


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("โน้ตเพลง.pdf", "โน้ตเพลง.pdf"),
        ("Grade%208.jpg", "Grade 8.jpg"),
        ("../../id.jpg", "id.jpg"),
        ("C:\\Scans\\id.jpg", "id.jpg"),
        ("id\r\n\u202e.jpg", "id.jpg"),
        ("a" * 121, "a" * 120),
        (" ", None),
    ],
)
def test_file_name_is_reduced_to_a_printable_base_name(file_name, expected_name):
    assert sanitize_file_name(file_name) == expected_name
