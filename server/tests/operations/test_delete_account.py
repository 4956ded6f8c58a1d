import pytest


async def test_operator_deletes_an_account_by_its_typed_address(client, member, run_cli):
    await run_cli("delete-account", f" {member.email.upper()}")

    response = await client.get("/me", auth=member)
    assert response.json()["code"] == "account_deleted"


async def test_unknown_address_is_reported(run_cli):
    with pytest.raises(SystemExit, match="no account has email=nobody@"):
        await run_cli("delete-account", "nobody@example.org")
