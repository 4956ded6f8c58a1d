import pytest

from convoca.realtime.listener import get_tick_seconds


@pytest.mark.parametrize(("socket_count", "expected_seconds"), [(1, 0.2), (2500, 0.5), (9000, 0.8)])
def test_tick_grows_with_the_socket_count(socket_count, expected_seconds):
    assert get_tick_seconds(socket_count) == expected_seconds
