"""Parses matrix.txt."""

import re
from dataclasses import dataclass
from pathlib import Path

CALLERS = [
    "anonymous",
    "revoked",
    "non_member",
    "parent_member",
    "parent_organizer",
    "member",
    "moderator",
    "organizer",
]
PLACEHOLDER = re.compile(r"\{(?:(?P<parameter>\w+)=)?(?P<name>\w+)\}")
ROW = re.compile(
    r"^ +(?P<statuses>(?:\d{3} +)+)(?P<method>[A-Z]+) (?P<path>[^?\s]+)\??(?P<query>\S*)"
    r"(?P<body>.*(?:\n +[{\"].*)*)",
    re.MULTILINE,
)


@dataclass(frozen=True)
class MatrixRow:
    expected_statuses: dict[str, int]
    method: str
    # The path as it appears in the OpenAPI document.
    path: str
    # Maps each path parameter to the name of its scenario value.
    path_value_names: dict[str, str]
    query_template: str
    body_template: str

    def __str__(self):
        return f"{self.method} {self.path}"


def get_parameter_name(placeholder):
    return placeholder["parameter"] or placeholder["name"]


def parse_row(match):
    return MatrixRow(
        expected_statuses=dict(zip(CALLERS, map(int, match["statuses"].split()), strict=True)),
        method=match["method"],
        path=PLACEHOLDER.sub(
            lambda placeholder: f"{{{get_parameter_name(placeholder)}}}", match["path"]
        ),
        path_value_names={
            get_parameter_name(placeholder): placeholder["name"]
            for placeholder in PLACEHOLDER.finditer(match["path"])
        },
        query_template=match["query"],
        body_template=match["body"].strip(),
    )


MATRIX_TEXT = Path(__file__).with_suffix(".txt").read_text(encoding="utf-8")
MATRIX_ROWS = [parse_row(match) for match in ROW.finditer(MATRIX_TEXT)]
