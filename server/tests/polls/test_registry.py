import pytest
from pydantic import TypeAdapter

from convoca.models.polls import PollKind
from convoca.polls.kinds.registry import Answer, PollConfig, Tally


@pytest.mark.parametrize("union", [PollConfig, Answer, Tally], ids=["config", "answer", "tally"])
def test_union_has_a_member_for_every_kind(union):
    discriminator = TypeAdapter(union).json_schema()["discriminator"]

    assert set(discriminator["mapping"]) == set(PollKind)
