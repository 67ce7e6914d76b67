from tests.factories import create_teacher
from tests.search.helpers import search_names


def test_price_range_leaves_only_the_teacher_inside_it(client, learner):
    create_teacher(client, name="฿300", prices={"piano": 30_000})
    create_teacher(client, name="฿600", prices={"piano": 60_000})
    create_teacher(client, name="฿900", prices={"piano": 90_000})

    names = search_names(client, learner, minPriceSatang=40_000, maxPriceSatang=80_000)

    assert names == ["฿600"]
