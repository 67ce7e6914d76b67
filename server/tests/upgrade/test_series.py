from tests.bookings.helpers import move_booking
from tests.series.helpers import list_start_times
from tests.upgrade.helpers import sign_in_as


def test_released_series_moves_as_a_whole(upgraded_client):
    hana, ploy = sign_in_as(upgraded_client, "hana"), sign_in_as(upgraded_client, "ploy")
    lesson = {"id": "paid_series_2"}

    move_booking(upgraded_client, hana, ploy, lesson, "2027-03-02 06:00", includeFollowing=True)

    assert list_start_times(upgraded_client, hana, lesson)[1:] == ["03-02 06:00", "03-09 06:00"]
