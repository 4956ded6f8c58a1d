import pytest


@pytest.fixture
async def poll_id(released_database):
    """The open anonymous rent-strike motion, with 13 yes, 3 no and 2 abstentions."""
    poll_id = await released_database.connection.fetchval(
        "SELECT id FROM polls WHERE question = 'Withhold rent until the boiler is replaced?'"
    )
    await released_database.upgrade_schema()
    return poll_id


async def test_open_ballots_are_encrypted_to_the_same_length_as_new_ones(
    released_database, poll_id
):
    voter = await released_database.sign_in("dana@example.org")
    answer = {"kind": "yes_no_abstain", "choice": "no"}

    await released_database.factory.send_request(
        "PUT", f"/polls/{poll_id}/ballot", voter, json={"answer": answer}
    )

    row = await released_database.connection.fetchrow(
        "SELECT count(answer) AS plaintext_count,"
        " count(DISTINCT length(encrypted_answer)) AS length_count"
        " FROM ballots WHERE poll_id = $1",
        poll_id,
    )
    assert dict(row) == {"plaintext_count": 0, "length_count": 1}


async def test_migrated_ballots_are_counted_at_the_close(released_database, poll_id):
    organizer = await released_database.sign_in("dana@example.org")

    poll = await released_database.factory.send_request(
        "POST", f"/polls/{poll_id}/close", organizer
    )

    tally = poll["results"]["tally"]
    assert poll["ballotCount"] == 18
    assert (tally["yesCount"], tally["noCount"], tally["abstainCount"]) == (13, 3, 2)


async def test_voter_reads_and_changes_their_migrated_ballot(released_database, poll_id):
    email = await released_database.connection.fetchval(
        "SELECT email FROM users JOIN ballots ON caster_id = users.id WHERE poll_id = $1", poll_id
    )
    voter = await released_database.sign_in(email)
    factory, path = released_database.factory, f"/polls/{poll_id}"

    ballot = await factory.get_json(f"{path}/ballot", voter)
    await factory.send_request("PUT", f"{path}/ballot", voter, json=ballot)

    assert (await factory.get_json(path, voter))["ballotCount"] == 18
