import pytest

from convoca.core.translations import load_catalog
from convoca.models.notifications import NotificationCategory, NotificationKind
from convoca.models.users import Language
from convoca.notifications.kinds import get_category


def test_kinds_map_onto_the_categories():
    assert {get_category(kind) for kind in NotificationKind} == {*NotificationCategory, None}


@pytest.mark.parametrize("language", Language)
def test_every_kind_has_a_push_message(language):
    assert set(load_catalog(language)["push"]) == set(NotificationKind)
