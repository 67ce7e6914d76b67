from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from app.availability.windows import Window, merge_windows, subtract_window

windows = st.lists(st.integers(0, 30), min_size=2, max_size=2, unique=True).map(
    lambda bounds: Window(*sorted(bounds))
)


def collect_minutes(window_list):
    return {minute for window in window_list for minute in range(*window)}


@given(st.lists(windows))
def test_merging_keeps_exactly_the_same_minutes(window_list):
    assert collect_minutes(merge_windows(window_list)) == collect_minutes(window_list)


@given(st.lists(windows))
def test_merged_windows_are_ordered_and_do_not_touch(window_list):
    merged_windows = merge_windows(window_list)

    assert all(first.end_min < second.start_min for first, second in pairwise(merged_windows))


@given(st.lists(windows), windows)
def test_subtraction_equals_the_set_difference_of_minutes(window_list, removed):
    remaining = subtract_window(window_list, removed)

    assert collect_minutes(remaining) == collect_minutes(window_list) - collect_minutes([removed])
