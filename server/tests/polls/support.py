"""Drives polls through the API. Tests name options by label; the driver translates to ids."""

import csv
import json
from io import StringIO

NO_OPTIONS = {"options": []}
FIELDS_BY_KIND = {
    "yes_no": NO_OPTIONS,
    "yes_no_abstain": NO_OPTIONS,
    "likert": NO_OPTIONS,
    "open_text": NO_OPTIONS,
    "numeric_estimate": NO_OPTIONS | {"config": {"unit": "€", "min": -10, "max": 100}},
    "multiple_choice": {"config": {"max": 2}},
    "budget": {"config": {"total": 100}},
    "date": {
        "options": [
            {"date": "2030-03-10"},
            {"date": "2030-03-11"},
            {"startsAt": "2030-03-12T19:00:00+01:00", "endsAt": "2030-03-12T20:00:00+01:00"},
        ]
    },
}
VALID_ANSWERS = {
    "single_choice": {"optionId": "A"},
    "yes_no": {"choice": "yes"},
    "yes_no_abstain": {"choice": "abstain"},
    "multiple_choice": {"optionIds": ["A", "C"]},
    "approval": {"optionIds": ["A", "B", "C"]},
    "ranked": {"optionIds": ["B", "A"]},
    "scoring": {"scores": {"A": 0, "B": 5, "C": 3}},
    "likert": {"value": 4},
    "date": {"availability": {"A": "no", "B": "yes", "C": "maybe"}},
    "budget": {"points": {"A": 60, "B": 40}},
    "feature_feedback": {"feedback": {"B": {"vote": "up", "comment": "Overdue"}}},
    "open_text": {"text": "Fix the boiler"},
    "numeric_estimate": {"value": 12.5},
}
KINDS = list(VALID_ANSWERS)


def replace_strings(value, replacements):
    text = json.dumps(value)
    for old, new in replacements.items():
        text = text.replace(f'"{old}"', f'"{new}"')
    return json.loads(text)


def build_selections(*selections):
    return [{"optionIds": list(selection)} for selection in selections]


def get_error(response):
    return response.status_code, response.json().get("code")


class PollDriver:
    def __init__(self, factory, organizer, body):
        self.factory = factory
        self.organizer = organizer
        self.body = body
        self.id = body["id"]
        self.path = f"/polls/{self.id}"
        option_ids = [option["id"] for option in body["options"]]
        self.ids_by_label = dict(zip("ABCD", option_ids, strict=False))
        self.labels_by_id = dict(zip(option_ids, "ABCD", strict=False))

    async def send_request(self, method, suffix="", account=None, **options):
        return await self.factory.client.request(
            method, self.path + suffix, auth=account or self.organizer, **options
        )

    async def get_json(self, suffix="", account=None, **params):
        params = replace_strings(params, self.ids_by_label)
        body = await self.factory.get_json(self.path + suffix, account or self.organizer, **params)
        return replace_strings(body, self.labels_by_id)

    async def send_ballot(self, voter, *, revision=None, **fields):
        """Send the kind's valid answer, with `fields` replacing its fields."""
        kind = self.body["kind"]
        answer = replace_strings({"kind": kind, **VALID_ANSWERS[kind], **fields}, self.ids_by_label)
        # httpx's `json=` cannot encode NaN or an unpaired surrogate.
        content = json.dumps({"answer": answer, "pollRevision": revision})
        headers = {"Content-Type": "application/json"}
        return await self.send_request("PUT", "/ballot", voter, content=content, headers=headers)

    async def cast_ballot(self, voter, **fields):
        response = await self.send_ballot(voter, **fields)
        assert response.status_code == 200, response.text

    async def send_edit(self, **changes):
        return await self.send_request("PUT", json=self.body | changes)

    async def end_poll(self, action="close"):
        return await self.factory.send_request("POST", f"{self.path}/{action}", self.organizer)

    async def get_csv_rows(self, account=None):
        response = await self.send_request("GET", "/ballots.csv", account)
        assert response.status_code == 200, response.text
        return list(csv.reader(StringIO(response.content.decode("utf-8-sig"), newline="")))
