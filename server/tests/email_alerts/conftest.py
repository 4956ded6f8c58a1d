import pytest


@pytest.fixture
def send_emails(adapters, send_deliveries):
    async def send_and_list_new_emails():
        adapters.email_sender.emails.clear()
        await send_deliveries()
        return list(adapters.email_sender.emails)

    return send_and_list_new_emails


@pytest.fixture
def send_and_list_subjects(send_emails):
    async def list_new_subjects():
        return [email.subject for email in await send_emails()]

    return list_new_subjects


@pytest.fixture
async def announcement(factory, community, member):
    return await factory.create_announcement(community)
