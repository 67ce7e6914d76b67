from tests.admin.helpers import suspend_user
from tests.bookings.helpers import create_completed_booking
from tests.factories import create_teacher
from tests.helpers import read_json
from tests.media.helpers import upload_photo
from tests.reviews.helpers import put_review


def set_page_enabled(client, teacher, is_enabled=True):
    body = {"isEnabled": is_enabled}
    return read_json(client.put("/me/public-page", json=body, headers=teacher.headers))


def get_page(client, teacher):
    return client.get(f"/t/{teacher.id}", headers={"Accept-Language": "en"})


def test_page_is_off_at_first_and_its_link_still_leads_into_the_app(client, teacher):
    response = get_page(client, teacher)

    assert response.status_code == 404
    assert teacher.name not in response.text
    assert f'href="jangwa://teacher/{teacher.id}"' in response.text


def test_setting_gives_the_address_of_the_page(client, teacher):
    setting = set_page_enabled(client, teacher)

    assert setting == {"isEnabled": True, "url": f"https://jangwa.example.com/t/{teacher.id}"}


def test_link_preview_has_the_name_rating_and_prices(client):
    teacher = create_teacher(client, rating_avg=4.85, rating_count=20)
    set_page_enabled(client, teacher)

    page = get_page(client, teacher).text

    assert '"og:title" content="Ploy S."' in page
    assert '"og:description" content="★ 4.9 · Piano ฿600 / hour"' in page


def test_link_preview_has_an_absolute_photo_address(client, teacher):
    file_key = upload_photo(client, teacher, "avatar")["fileKey"]
    client.put("/me/avatar", json={"fileKey": file_key}, headers=teacher.headers)
    set_page_enabled(client, teacher)

    page = get_page(client, teacher).text

    assert f'"og:image" content="https://jangwa.example.com/media/{file_key}' in page


def test_page_shows_no_location_or_reviewer(client, learner, teacher):
    read_json(put_review(client, learner, create_completed_booking(client, learner, teacher)["id"]))
    set_page_enabled(client, teacher)

    page = get_page(client, teacher).text

    assert [text for text in ["Classical and pop", "Hana", "13.745"] if text in page] == [
        "Classical and pop"
    ]


def test_markup_in_the_name_and_bio_stays_text(client):
    teacher = create_teacher(client, name='"><script>', bio="<script>")
    set_page_enabled(client, teacher)

    page = get_page(client, teacher).text

    assert "<script>" not in page
    assert "&lt;script&gt;" in page


def test_page_is_gone_when_turned_off(client, teacher):
    set_page_enabled(client, teacher)

    set_page_enabled(client, teacher, is_enabled=False)

    assert get_page(client, teacher).status_code == 404


def test_page_is_gone_on_suspension(client, admin, teacher):
    set_page_enabled(client, teacher)

    suspend_user(client, admin, teacher)

    assert get_page(client, teacher).status_code == 404


def test_page_is_gone_on_deletion(client, teacher):
    set_page_enabled(client, teacher)

    client.delete("/me", headers=teacher.headers)

    assert get_page(client, teacher).status_code == 404


def test_page_needs_a_public_url(client, settings, teacher):
    settings.public_url = None

    setting = set_page_enabled(client, teacher)

    assert (setting["url"], get_page(client, teacher).status_code) == (None, 404)
