"""The co-op's closed elections with several seats."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.models.polls import PollKind
from convoca.polls.options import OptionContent
from convoca.polls.paper.schemas import Papers
from dev.seed.clock import backdate_clock, get_local_time
from dev.seed.cooperative import MAPLE_COURT
from dev.seed.polls.definition import PollSeed, Vote, build_answer_fields
from dev.seed.polls.paper_polls import seed_open_poll, seed_paper_count

CANDIDATES = [
    OptionContent(label="Lena Okoro", description="Treasurer for four years. Let's fund the roof."),
    OptionContent(label="Sara Silva", description="I want repairs answered within a week."),
    OptionContent(label="Ivan Haddad", description="Electrician. I would start with solar panels."),
    OptionContent(label="Nora Novak", description="I run the garden and welcome new families."),
    OptionContent(label="Paul Laurent"),
]

# With the papers, Ivan and Nora tie for the third seat at 25.
BOARD_ELECTION = PollSeed(
    PollKind.APPROVAL,
    "Elect the board",
    options=CANDIDATES,
    config={"seat_count": 3},
    age_days=28,
    closes_at=get_local_time(-21, 20),
    vote_counts={(0, 1, 2): 12, (0, 1, 3): 11, (0, 2, 3): 7, (3, 4): 7, (4,): 2},
    anonymous=True,
    community=MAPLE_COURT,
)
# Lena's surplus and Nora's exclusion carry Sara to the quota.
DELEGATE_ELECTION = PollSeed(
    PollKind.RANKED,
    "Choose our two delegates",
    options=CANDIDATES[:4],
    config={"seat_count": 2},
    age_days=28,
    closes_at=get_local_time(-21, 21),
    vote_counts={(0, 1): 10, (0, 2): 7, (0, 3, 1): 2, (1, 0): 9, (2, 3): 8, (3, 1): 5},
    anonymous=True,
    community=MAPLE_COURT,
)
PAPER_VOTES: list[tuple[PollSeed, Sequence[Vote]]] = [
    (BOARD_ELECTION, [(0, 1, 2)] * 6 + [(0, 1, 4)] * 2),
    (DELEGATE_ELECTION, [(0, 1)] * 5 + [(2,)] * 3),
]


async def seed_elections(session: AsyncSession, key_store: BallotKeyStore) -> None:
    for seed, votes in PAPER_VOTES:
        poll = await seed_open_poll(session, key_store, seed)
        answers = [
            {"kind": seed.kind, **build_answer_fields(seed.kind, poll.option_ids, vote)}
            for vote in votes
        ]
        papers = Papers.model_validate({"answers": answers, "spoiled_count": 1})
        with backdate_clock(days=19):
            await seed_paper_count(session, key_store, poll, papers)
