import pytest

from tests.factories import create_teacher
from tests.helpers import read_error, read_json
from tests.media.helpers import upload_photo, upload_video
from tests.teachers.helpers import add_portfolio_item, get_own_profile


@pytest.fixture
def item(client, teacher):
    photo = upload_photo(client, teacher, "portfolio")
    return read_json(add_portfolio_item(client, teacher, photo, "Recital"))


def list_captions(client, teacher):
    return [item["caption"] for item in get_own_profile(client, teacher)["portfolio"]]


def test_items_are_listed_in_the_order_added(client, teacher):
    add_portfolio_item(client, teacher, upload_video(client, teacher, "portfolio"), "Sonata")
    add_portfolio_item(client, teacher, upload_photo(client, teacher, "portfolio"), "Recital")

    assert list_captions(client, teacher) == ["Sonata", "Recital"]


def test_repeated_request_returns_the_same_item(client, teacher, item):
    assert read_json(add_portfolio_item(client, teacher, item["media"], "Recital")) == item


def test_caption_can_be_edited(client, teacher, item):
    client.patch(f"/me/portfolio/{item['id']}", json={"caption": "Gala"}, headers=teacher.headers)

    assert list_captions(client, teacher) == ["Gala"]


def test_deletion_removes_the_item_and_its_file(client, teacher, item):
    client.delete(f"/me/portfolio/{item['id']}", headers=teacher.headers)

    assert list_captions(client, teacher) == []
    assert client.get(item["media"]["url"]).status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_item_of_another_teacher_is_not_found(client, item, method):
    headers = create_teacher(client, name="Anan K.").headers

    response = client.request(
        method, f"/me/portfolio/{item['id']}", json={"caption": "Gala"}, headers=headers
    )

    assert read_error(response) == (404, "not_found")


def test_private_file_cannot_enter_the_portfolio(client, teacher):
    response = add_portfolio_item(client, teacher, upload_photo(client, teacher, "document"))

    assert read_error(response) == (404, "file_unavailable")


def test_item_31_is_refused(client, teacher):
    for _ in range(30):
        read_json(add_portfolio_item(client, teacher, upload_photo(client, teacher, "portfolio")))

    response = add_portfolio_item(client, teacher, upload_photo(client, teacher, "portfolio"))

    assert read_error(response) == (422, "portfolio_full")
