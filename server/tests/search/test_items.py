import pytest

from tests.availability.helpers import build_extra_window, put_availability
from tests.factories import create_teacher, insert_booking
from tests.search.helpers import search_items


def test_row_has_everything_that_the_card_and_map_show(client, learner):
    teacher = create_teacher(client, lat=13.755, lng=100.535, rating_avg="4.88", rating_count=128)

    assert search_items(client, learner) == [
        {
            "id": teacher.id,
            "name": "Ploy S.",
            "avatarUrl": None,
            "subjects": [
                {"id": teacher.subject_id, "subject": "piano", "pricePerHourSatang": 60_000}
            ],
            "pricePerHourSatang": 60_000,
            "ratingAvg": 4.88,
            "ratingCount": 128,
            "yearsTeaching": 9,
            "languages": ["th", "en"],
            "ageGroups": [],
            "location": {"lat": 13.755, "lng": 100.535},
            "radiusKm": 10,
            "distanceKm": pytest.approx(1.112, abs=0.001),
            "isWithinTravelRadius": True,
            "isIdChecked": True,
            "isFavourite": False,
            "nextSlotAt": "2027-03-01T03:00:00Z",
        }
    ]


def test_teacher_who_does_not_travel_as_far_as_the_learner_is_labelled(client, learner):
    create_teacher(client, lat=13.755, lng=100.535, radius_km=1)

    [item] = search_items(client, learner)

    assert item["isWithinTravelRadius"] is False


def test_next_slot_follows_each_teachers_own_lessons(client, learner, teacher):
    busy_teacher = create_teacher(client)
    insert_booking(client, learner, busy_teacher, start="2027-03-01 10:00")

    items = search_items(client, learner)

    assert {item["id"]: item["nextSlotAt"] for item in items} == {
        teacher.id: "2027-03-01T03:00:00Z",
        busy_teacher.id: "2027-03-01T04:30:00Z",
    }


@pytest.mark.parametrize(
    ("date", "expected_next_slot_at"),
    [("2027-06-25", "2027-06-25T03:00:00Z"), ("2027-06-26", None)],
)
def test_next_slot_is_sought_120_days_ahead(client, learner, teacher, date, expected_next_slot_at):
    put_availability(client, teacher, exceptions=[build_extra_window(date, "10:00", "11:00")])

    [item] = search_items(client, learner)

    assert item["nextSlotAt"] == expected_next_slot_at


def test_next_slot_in_a_later_month_avoids_a_booked_lesson(client, learner, teacher):
    window = build_extra_window("2027-04-05", "10:00", "13:00")
    put_availability(client, teacher, exceptions=[window])
    insert_booking(client, learner, teacher, start="2027-04-05 10:00")

    [item] = search_items(client, learner)

    assert item["nextSlotAt"] == "2027-04-05T04:30:00Z"
