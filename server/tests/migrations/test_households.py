from uuid import uuid5

import pytest

from dev.database import create_migrated_database

# The name, the label, the label's key at revision 0027, and is_designated_voter.
STORED_ENTRIES = [
    ("Ana", "4-B", "4-b", True),
    ("Jorge", "4B", "4b", True),
    ("Ruth", "#10C", "#10c", False),
    ("Tom", "#10C", "#10c", True),
    ("Mei", "A-1", "a-1", True),
    ("Yusuf", "A -1", "a-1", False),
]
INSERT_ENTRY = """
    INSERT INTO roster_entries (
        id, version, is_voting, created_at, search_text,
        community_id, display_name, household, household_id, sort_key, is_designated_voter
    )
    VALUES (gen_random_uuid(), 1, true, now(), '', $1, $2, $3, $4, $5, $6)
"""


@pytest.fixture
async def root_id(released_database):
    statement = "SELECT id FROM communities WHERE name = 'Elm St Tenants'"
    return await released_database.connection.fetchval(statement)


@pytest.fixture
async def roster_path(released_database, root_id):
    connection, database_url = (
        released_database.connection,
        released_database.factory.settings.database_url,
    )
    await create_migrated_database(database_url, "0027", key_store=released_database.key_store)
    for name, label, key, is_voter in STORED_ENTRIES:
        household_id = uuid5(root_id, key)
        await connection.execute(INSERT_ENTRY, root_id, name, label, household_id, key, is_voter)
    await released_database.upgrade_schema()
    return f"/communities/{root_id}/roster"


async def test_each_stored_household_has_one_voter(released_database, roster_path):
    dana = await released_database.sign_in("dana@example.org")

    entries = await released_database.factory.list_items(roster_path, dana)

    voter_names = [entry["displayName"] for entry in entries if entry["isDesignatedVoter"]]
    assert sorted(voter_names) == ["Jorge", "Mei", "Tom", "Yusuf"]


async def test_new_entry_joins_its_stored_household(released_database, roster_path):
    dana = await released_database.sign_in("dana@example.org")
    entry = {"displayName": "Lena", "household": "#10C"}

    await released_database.factory.send_request("POST", roster_path, dana, json=entry)

    rows = await released_database.connection.fetch(
        "SELECT count(*) FROM roster_entries WHERE household = $1 GROUP BY household_id, sort_key",
        "#10C",
    )
    assert [row["count"] for row in rows] == [3]


@pytest.mark.parametrize(
    ("name", "label", "key"), [("Ana", "4-B", "4-b"), ("Ruth", "#10C", "#10c")]
)
async def test_reimport_finds_an_entry_by_its_stored_import_key(
    released_database, root_id, roster_path, name, label, key
):
    await released_database.connection.execute(
        "UPDATE roster_entries SET import_key = $1 WHERE display_name = $2",
        uuid5(uuid5(root_id, key), "FORMERNAME"),
        name,
    )
    dana = await released_database.sign_in("dana@example.org")
    files = {"file": ("residents.csv", f"Name,Unit\nFormer Name,{label}")}

    result = await released_database.factory.send_request(
        "POST", f"{roster_path}/import", dana, files=files
    )

    assert (result["createdCount"], result["existingCount"]) == (0, 1)
