import pytest


@pytest.fixture
def find_result(factory, community, member):
    async def get_only_result(query):
        path = f"/communities/{community.id}/search"
        [result] = await factory.list_items(path, member, query=query)
        return result

    return get_only_result


def format_excerpt(result):
    return "".join(
        f"[{segment['text']}]" if segment["isMatch"] else segment["text"]
        for segment in result["excerpt"]
    )


@pytest.mark.parametrize(
    ("body", "query", "expected_excerpt"),
    [
        ("🔥 The Heating\nbills rose.", "heat bill", "🔥 The [Heating] [bills] rose."),
        ("Собрание жильцов.", "жильцы", "Собрание [жильцов]."),
        ("Panne d’ascenseur", "l’ascenseur", "Panne d’[ascenseur]"),
        (
            "Nothing happened. " * 50 + "Then mold grew.",
            "mold",
            "…Nothing happened. Then [mold] grew.",
        ),
        ("Fill some bottles.", "notice", "Fill some bottles."),
    ],
)
async def test_excerpt_marks_the_matching_words(
    factory, community, find_result, body, query, expected_excerpt
):
    await factory.create_announcement(community, title="Notice", body=body)

    assert format_excerpt(await find_result(query)) == expected_excerpt


async def test_poll_excerpt_quotes_its_own_options(factory, community, find_result):
    await factory.create_poll(community, labels=("Garden", "Laundry"))
    await factory.create_poll(community, description="Pick one.", labels=("Roof", "Lift"))

    assert format_excerpt(await find_result("lift")) == "Pick one. · Roof · [Lift]"


async def test_thread_result_names_its_first_visible_matching_post(
    factory, community, member, find_result
):
    thread = await factory.create_thread(community)
    hidden_post = await factory.create_post(thread["id"], member, "Their lawyer lives in 4B.")
    post = await factory.create_post(thread["id"], member, "Ask a lawyer.")
    await factory.create_post(thread["id"], member, "I know a lawyer.")
    await factory.moderate_target(community, "hide", "post", hidden_post["id"])

    result = await find_result("lawyer")

    assert (result["postId"], format_excerpt(result)) == (post["id"], "Ask a [lawyer].")
