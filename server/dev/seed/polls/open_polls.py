from datetime import timedelta

from convoca.core.clock import get_current_time
from convoca.models.polls import PollKind
from dev.seed.clock import get_local_time
from dev.seed.communities import OAK_SCHOOL
from dev.seed.polls.definition import PollSeed, build_options, build_slots
from dev.seed.translations import WORKSHOP_TRANSLATIONS

REPAIR_POLL = PollSeed(
    PollKind.RANKED,
    "Which repair comes first?",
    description="The landlord will pay for one major repair this quarter.",
    options=build_options("Boiler", "Roof leak", "Front door lock", "Elevator"),
    anonymous=True,
    age_days=4,
    closes_at=get_current_time().replace(minute=0, second=0, microsecond=0) + timedelta(hours=6),
    vote_counts={(0, 2, 1): 10, (1, 0): 9, (2, 0, 1, 3): 6, (3,): 3},
    have_test_logins_voted=False,
)
FAIR_POLL = PollSeed(
    PollKind.DATE,
    "Spring fair date",
    options=build_slots(92, 93, 99, 106, start_hour=10, end_hour=14),
    community=OAK_SCHOOL,
    age_days=5,
    closes_at=get_local_time(12, 20),
    vote_counts={("yes", "maybe", "yes", "no"): 4, ("no", "yes", "yes", "maybe"): 3},
    have_test_logins_voted=False,
)
OPEN_POLLS = [
    REPAIR_POLL,
    FAIR_POLL,
    PollSeed(
        PollKind.SINGLE_CHOICE,
        "Which workshop should we hold first?",
        description="It will be **free**, with interpreters.",
        options=build_options("Reading a lease", "Getting repairs done", "Rent increases"),
        translations=WORKSHOP_TRANSLATIONS,
        age_days=3.5,
        closes_at=get_local_time(7, 18),
        vote_counts={0: 4, 1: 9, 2: 6},
    ),
    PollSeed(
        PollKind.BUDGET,
        "How should we spend the courtyard fund?",
        options=build_options("Lighting", "Benches", "Bike rack"),
        config={"total": 100},
        age_days=3.2,
        closes_at=get_local_time(6, 18),
        vote_counts={(60, 30, 10): 7, (40, 20, 40): 4, (20, 70, 10): 3, (100, 0, 0): 2},
    ),
    PollSeed(
        PollKind.NUMERIC_ESTIMATE,
        "What monthly dues feel fair?",
        config={"unit": "USD", "min": 0, "max": 50},
        age_days=2.6,
        closes_at=get_local_time(8, 18),
        vote_counts={5: 2, 8: 1, 10: 4, 12: 1, 15: 2, 25: 1},
    ),
    PollSeed(
        PollKind.YES_NO_ABSTAIN,
        "Withhold rent until the boiler is replaced?",
        description="Rent would go into an escrow account until the work is done.",
        config={"threshold": "three_quarters"},
        anonymous=True,
        quorum_percent=60,
        age_days=5.5,
        closes_at=get_local_time(9, 20),
        vote_counts={"yes": 13, "no": 3, "abstain": 2},
    ),
    PollSeed(
        PollKind.YES_NO,
        "Join the citywide tenant coalition?",
        age_days=6.5,
        closes_at=get_local_time(10, 20),
        vote_counts={"yes": 11, "no": 3},
    ),
    PollSeed(
        PollKind.SINGLE_CHOICE,
        "Where should we meet the landlord?",
        options=build_options("Community room", "His office", "Library"),
        age_days=2.9,
        closes_at=get_local_time(11, 18),
        vote_counts={0: 8, 1: 1, 2: 4},
    ),
    PollSeed(
        PollKind.MULTIPLE_CHOICE,
        "Which two workshops should we host?",
        options=build_options(
            "Reading your lease", "Small claims court", "Home repair", "First aid"
        ),
        config={"max": 2},
        age_days=8.5,
        closes_at=get_local_time(13, 18),
        vote_counts={(0, 1): 5, (0, 2): 4, (2, 3): 2},
    ),
    PollSeed(
        PollKind.APPROVAL,
        "Which actions would you take part in?",
        options=build_options("Sign a petition", "Call the council", "Join a rally"),
        age_days=9.5,
        closes_at=get_local_time(14, 18),
        vote_counts={(0, 1, 2): 5, (0, 1): 3, (0,): 4},
    ),
    PollSeed(
        PollKind.SCORING,
        "Rate the building's services",
        options=build_options("Cleaning", "Heating", "Trash pick-up"),
        age_days=10.5,
        closes_at=get_local_time(16, 18),
        vote_counts={(4, 1, 3): 5, (3, 0, 4): 4, (5, 2, 3): 2},
    ),
    PollSeed(
        PollKind.LIKERT,
        "I feel safe in the building at night",
        age_days=11.5,
        closes_at=get_local_time(17, 18),
        vote_counts={1: 2, 2: 5, 3: 3, 4: 3, 5: 1},
    ),
    PollSeed(
        PollKind.FEATURE_FEEDBACK,
        "Ideas for the community room",
        options=build_options("Tool library", "Homework club", "Movie nights"),
        age_days=12.5,
        closes_at=get_local_time(19, 18),
        vote_counts={
            ("up", "up", "down"): 3,
            ("up", "down", "up"): 2,
            ("up: I can donate a drill and a ladder.", "up", "up"): 1,
            ("down", "up: I can help with math.", "down: My bedroom is right above it."): 1,
        },
    ),
    PollSeed(
        PollKind.OPEN_TEXT,
        "What should we ask the city inspector?",
        age_days=13.5,
        closes_at=get_local_time(21, 18),
        vote_counts={
            "When was the boiler last inspected?": 1,
            "Can you test the basement for mold?": 1,
            "How long does the landlord have to fix a violation?": 1,
            "¿Podemos recibir el informe en español?": 1,
            "Is the fire escape on Building B safe?": 1,
        },
    ),
]
UPCOMING_POLL = PollSeed(
    PollKind.SINGLE_CHOICE,
    "Elect our next treasurer",
    description="The candidates will speak at the general meeting.",
    options=build_options("Amal Khoury", "Grace Okafor", "Ravi Patel"),
    age_days=1,
    opens_at=get_local_time(5, 21),
    closes_at=get_local_time(12, 21),
    vote_counts={},
    have_test_logins_voted=False,
)
