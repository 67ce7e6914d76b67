import pytest

from app.teachers.profiles import list_subjects
from tests.helpers import read_error, read_json, run_transaction
from tests.teachers.helpers import HISTORY_ENTRY, PROFILE_FIELDS, get_own_profile, update_profile


def build_piano_subject(price_satang):
    return {"subject": "piano", "pricePerHourSatang": price_satang}


def test_update_replaces_every_field(client, teacher):
    update_profile(client, teacher, teachingHistory=[HISTORY_ENTRY])

    expected_profile = PROFILE_FIELDS | {"teachingHistory": [HISTORY_ENTRY], "portfolio": []}
    assert get_own_profile(client, teacher) == expected_profile


def test_subject_keeps_its_id_when_its_price_changes(client, teacher):
    update_profile(client, teacher, subjects=[build_piano_subject(70_000)])

    [subject] = run_transaction(client, list_subjects, teacher.id)

    assert (subject.id, subject.price_per_hour_satang) == (teacher.subject_id, 70_000)


def test_location_is_snapped_to_the_grid(client, teacher):
    update_profile(client, teacher, location={"lat": 13.73674, "lng": 100.56318})

    assert get_own_profile(client, teacher)["location"] == {"lat": 13.735, "lng": 100.565}


@pytest.mark.parametrize(
    ("fields", "expected_history"), [({}, [HISTORY_ENTRY]), ({"teachingHistory": []}, [])]
)
def test_history_changes_only_when_it_is_sent(client, teacher, fields, expected_history):
    update_profile(client, teacher, teachingHistory=[HISTORY_ENTRY])

    profile = read_json(update_profile(client, teacher, **fields))

    assert profile["teachingHistory"] == expected_history


def test_age_groups_are_saved_once_and_youngest_first(client, teacher):
    profile = read_json(update_profile(client, teacher, ageGroups=["adults", "children", "adults"]))

    assert profile["ageGroups"] == ["children", "adults"]


@pytest.mark.parametrize(("field", "value"), [("ageGroups", ["children"]), ("minNoticeHours", 24)])
def test_omitted_field_keeps_its_saved_value(client, teacher, field, value):
    update_profile(client, teacher, **{field: value})
    body = {name: PROFILE_FIELDS[name] for name in PROFILE_FIELDS.keys() - {field}}

    profile = read_json(client.put("/me/teacher-profile", json=body, headers=teacher.headers))

    assert profile[field] == value


def test_repeated_language_is_saved_once(client, teacher):
    profile = read_json(update_profile(client, teacher, languages=["th", "en", "th"]))

    assert profile["languages"] == ["th", "en"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("bio", "🎹" * 2000, id="longest_bio"),
        pytest.param("subjects", [build_piano_subject(5_000)], id="lowest_price"),
        pytest.param("subjects", [build_piano_subject(2_000_000)], id="highest_price"),
    ],
)
def test_value_at_its_limit_is_saved(client, teacher, field, value):
    update_profile(client, teacher, **{field: value})

    assert get_own_profile(client, teacher)[field] == value


@pytest.mark.parametrize(
    "fields",
    [
        {"bio": " "},
        {"bio": "a" * 2001},
        {"languages": []},
        {"radiusKm": 51},
        {"ageGroups": ["infants"]},
        {"minNoticeHours": 49},
        {"acceptsQr": False, "acceptsCash": False},
        {"subjects": []},
        {"subjects": [build_piano_subject(4_999)]},
        {"subjects": [build_piano_subject(2_000_001)]},
        {"subjects": [build_piano_subject(50_000), build_piano_subject(60_000)]},
        {"teachingHistory": [HISTORY_ENTRY | {"endYear": 2019}]},
    ],
)
def test_invalid_value_is_refused(client, teacher, fields):
    assert read_error(update_profile(client, teacher, **fields)) == (422, "invalid_input")
